rules_version = '2';

// Whatever is not allowed here is denied: no client creates or deletes anything,
// and the server's private collections are not named at all.
service cloud.firestore {
  match /databases/{database}/documents {
    // The same as MAX_LENGTH in domain/limits.ts. A test holds the two together.
    function maxLength() {
      return {'name': 80, 'emailAddress': 254, 'notes': 5000, 'subject': 120, 'body': 3000};
    }

    function isOwner() {
      return request.auth != null && resource.data.authUserId == request.auth.uid;
    }

    function changed() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // Other phones sync by updatedAt, so an edit must carry the server's time.
    function ownerEdits(fields) {
      return isOwner()
        && changed().hasOnly(fields.concat(['updatedAt']))
        && request.resource.data.updatedAt == request.time;
    }

    // size() counts an emoji as two, where the app's schemas count one.
    function isText(value, max) {
      return value is string && value.replace('[^\\x{0}-\\x{FFFF}]', '_').size() <= max;
    }

    function isName(value) {
      return isText(value, maxLength().name) && value != '';
    }

    function isAddress(value) {
      return isText(value, maxLength().emailAddress) && value.matches('[^@\\s]+@[^@\\s]+');
    }

    function isDay(value) {
      return value is string && value.matches('\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])');
    }

    function areTicks(value) {
      return value is list && value.size() <= 6 && value.hasOnly([0, 1, 2, 3, 4, 5]);
    }

    match /{collection}/{id} {
      allow read: if isOwner() && collection in [
        'profiles', 'debriefs', 'analyses', 'followUpEmails',
        'deletions', 'patternReports', 'purchases', 'creditLedger'
      ];
    }

    match /profiles/{uid} {
      function isValid(profile) {
        return profile.displayName == null || isName(profile.displayName);
      }

      allow update: if ownerEdits(['displayName']) && isValid(request.resource.data);
    }

    match /debriefs/{id} {
      function isValid(debrief) {
        return isName(debrief.company)
          && isName(debrief.roleTitle)
          && (debrief.interviewerName == null || isName(debrief.interviewerName))
          && (debrief.interviewerEmail == null || isAddress(debrief.interviewerEmail))
          && isDay(debrief.interviewDate)
          && debrief.stage in ['screening', 'technical', 'onsite', 'final', 'other']
          && isText(debrief.notes, maxLength().notes)
          && areTicks(debrief.doneFollowUps);
      }

      allow update: if ownerEdits([
        'company', 'roleTitle', 'interviewerName', 'interviewerEmail',
        'interviewDate', 'stage', 'notes', 'doneFollowUps'
      ]) && isValid(request.resource.data);
    }

    match /followUpEmails/{id} {
      // Marking a sent email as sent passes, since a phone repeats an edit whose reply it lost.
      function isValid(email) {
        return isText(email.subject, maxLength().subject)
          && isText(email.body, maxLength().body)
          && (!changed().hasAny(['status', 'sentAt'])
            || (email.status == 'sent' && email.sentAt == request.time));
      }

      allow update: if ownerEdits(['subject', 'body', 'status', 'sentAt'])
        && isValid(request.resource.data);
    }
  }
}

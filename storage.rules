rules_version = '2';

// Audio moves only through short-lived links that the Functions sign.
service firebase.storage {
  match /b/{bucket}/o {
    match /{file=**} {
      allow read, write: if false;
    }
  }
}

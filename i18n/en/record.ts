export const record = {
  details: {
    newTitle: 'New debrief',
    editTitle: 'Edit details',
    company: 'Company',
    roleTitle: 'Role title',
    interviewerName: 'Interviewer name (optional)',
    interviewerEmail: 'Interviewer email (optional)',
    interviewDate: 'Interview date',
    stage: 'Stage',
    start: 'Start recording',
    save: 'Save',
    leaveTitle: 'Discard what you typed?',
    leaveBody: 'These details haven’t been saved.',
  },
  record: {
    starting: 'Starting…',
    recording: 'Recording',
    paused: 'Paused',
    ready: 'Ready when you are',
    finalStretch: 'Nearly there. Wrap up.',
    level: 'Sound level',
    timer: '{{elapsed}} of {{limit}}',
    begin: 'Record',
    pause: 'Pause',
    resume: 'Resume',
    stop: 'Stop',
    nextCue: 'Tap for another prompt',
    cues: [
      'What did they ask you?',
      'Which answers landed?',
      'Where did you struggle?',
      'What did they say that stuck?',
      'What happens next?',
    ],
    quiet: 'We can’t hear you. Speak up, or check the microphone.',
    hitch: {
      leftApp:
        'Paused because Afterword left the screen. What you said is safe.',
      interrupted:
        'Paused because the microphone went silent, perhaps for a call. What you said is safe.',
      wontStart:
        'Recording couldn’t start. End any call, check that your phone has free space, and try again.',
      notSaved:
        'The last stretch couldn’t be saved. Free some space on your phone, then say it again.',
    },
    denied: {
      title: 'Afterword needs your microphone',
      body: 'It listens only while you record a debrief. Allow the microphone in Settings, then come back.',
      action: 'Open Settings',
    },
    leave: {
      title: 'Discard this debrief?',
      body: 'The recording and its details will be gone. Or keep them, and finish later from Home.',
      keep: 'Keep for later',
    },
    retake: {
      title: 'Discard the new recording?',
      body: 'You’ll go back to your earlier one.',
    },
  },
  review: {
    title: 'Review Audio',
    saved: 'Saved on this phone',
    tooShort: 'Too short — say a bit more.',
    keepRecording: 'Keep recording',
    startOver: 'Re-record',
    analyse: 'Analyse',
    consent:
      'Your recording goes to AI services to be transcribed and analysed. It costs 1 credit.',
  },
} as const;

interface Owned {
  id: string;
  authUserId: string;
}

export const accountFolder = (uid: string) => `audio/${uid}`;

export const debriefFolder = ({ authUserId, id }: Owned) =>
  `${accountFolder(authUserId)}/${id}`;

export const recordingPath = (debrief: Owned) =>
  `${debriefFolder(debrief)}/recording.m4a`;

export const partsFolder = (debrief: Owned) =>
  `${debriefFolder(debrief)}/parts`;

export const partPath = (debrief: Owned, index: number) =>
  `${partsFolder(debrief)}/${index}.m4a`;

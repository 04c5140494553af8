interface Dated {
  interviewDate: string;
  createdAt: number;
}

export function newestFirst(a: Dated, b: Dated): number {
  if (a.interviewDate === b.interviewDate) {
    return b.createdAt - a.createdAt;
  }
  return a.interviewDate < b.interviewDate ? 1 : -1;
}

export const DETAILS = {
  company: 'Mothlight Studio',
  roleTitle: 'Product Designer',
  interviewerName: 'Sam Ortiz',
  interviewerEmail: null,
  interviewDate: '2026-11-03',
  stage: 'technical',
};

export const TRANSCRIPT =
  'Right, just out of the interview. We talked about the checkout redesign and their new design system. ' +
  'I gave a really good example from my last project and Sam said it was easy to follow. ' +
  'Then I rambled for far too long about my background and had to be cut off. ' +
  "I didn't know anything about the company's products, I hadn't done my research. " +
  "I said I'd send my portfolio by Friday. The next round is on Wednesday the 20th.";

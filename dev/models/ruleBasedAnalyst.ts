import type { EmailMaterial } from '../../functions/src/analysis/draftEmail';
import type { AnalysisMaterial } from '../../functions/src/analysis/feedback';
import type {
  Analyst,
  AnalystRequest,
} from '../../functions/src/analysis/models';
import type { PatternCounts } from '../../functions/src/analysis/patternSummary';
import type { TalkingPointsMaterial } from '../../functions/src/analysis/talkingPoints';
import { emailFrom, talkingPointsFrom } from './ruleBasedEmail';
import { feedbackFrom, patternSummaryFrom } from './ruleBasedFeedback';

export function ruleBasedAnswer({
  task,
  material,
}: Pick<AnalystRequest, 'task' | 'material'>): object {
  switch (task) {
    case 'analysis':
      return feedbackFrom(material as AnalysisMaterial);
    case 'talking_points':
      return talkingPointsFrom(material as TalkingPointsMaterial);
    case 'email':
      return emailFrom(material as EmailMaterial);
    case 'pattern_summary':
      return patternSummaryFrom(material as PatternCounts);
  }
}

/** Matches English keywords to show the flow. It understands nothing. */
export const ruleBasedAnalyst: Analyst = {
  model: 'rule-based stand-in',
  answer: async request => ruleBasedAnswer(request),
};

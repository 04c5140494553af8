import type { ThemeCount } from '../../../domain/documents';
import { PATTERNS } from '../../../domain/limits';
import { THEMES, type Theme } from '../../../domain/themes';

/** Takes each debrief's points, and counts a theme once per debrief. Commonest first. */
export const recurringThemes = (debriefs: { theme: Theme }[][]): ThemeCount[] =>
  THEMES.filter(theme => theme !== 'other')
    .map(theme => ({
      theme,
      count: debriefs.filter(points =>
        points.some(point => point.theme === theme),
      ).length,
    }))
    .filter(({ count }) => count >= PATTERNS.minRepeats)
    .sort((a, b) => b.count - a.count);

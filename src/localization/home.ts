import { formatCount, formatTapsToday, formatTapsTodayUnit } from './format';

export const homeStrings = {
  picks: 'Today’s picks',
  seeAll: 'See all',
  seeAllLabel: 'See all designs in the Gallery',
  favorites: 'Favourites',
  favoritesEmpty: 'Tap the star on a keyboard you love to keep it here.',
  recents: 'Recents',
  recentsEmpty: 'The last ten keyboards you open wait for you here.',
  refreshLegend: '30s',
  refreshLabel: 'Refresh: a 30-second break',
  formatTodayUnit: formatTapsTodayUnit,
  formatGoalProgress: (weekTaps: number, goal: number): string =>
    weekTaps >= goal
      ? `Goal reached · ${formatCount(weekTaps)} this week`
      : `${formatCount(weekTaps)} of ${formatCount(goal)} this week`,
  formatSummaryLabel: (
    todayTaps: number,
    weekTaps: number,
    goal: number,
  ): string =>
    `${formatTapsToday(todayTaps)}, ${formatCount(weekTaps)} of ${formatCount(goal)} this week. Open Records`,
};

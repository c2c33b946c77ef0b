import { getYear } from '../dates';
import type { Moment } from '../moment';
import { toSearchText } from '../search/text-filter';

/** For `filterEntries`, which then finds `moment` by its title or its year. */
export function toSearchEntry<Item extends Pick<Moment, 'title' | 'startDate'>>(
  moment: Item,
): { moment: Item; searchText: string } {
  return {
    moment,
    searchText: toSearchText(`${moment.title} ${getYear(moment.startDate)}`),
  };
}

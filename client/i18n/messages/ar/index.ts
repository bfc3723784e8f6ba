import about from './about.json';
import backup from './backup.json';
import common from './common.json';
import events from './events.json';
import month from './month.json';
import more from './more.json';
import qibla from './qibla.json';
import reminders from './reminders.json';
import search from './search.json';
import storage from './storage.json';
import today from './today.json';
import tracker from './tracker.json';

export const ar = {
  ...about,
  ...backup,
  ...common,
  ...events,
  ...month,
  ...more,
  ...qibla,
  ...reminders,
  ...search,
  ...storage,
  ...today,
  ...tracker,
};

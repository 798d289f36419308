/** Japanese. */
import type { Strings } from '../en';
import { commonStrings } from './common';
import { compassStrings } from './compass';
import { destinationStrings } from './destination';
import { detailStrings } from './detail';
import { formStrings } from './form';
import { helpStrings } from './help';
import { listStrings } from './list';
import { mapStrings } from './map';
import { positionStrings } from './position';
import { searchStrings } from './search';
import { settingsStrings } from './settings';
import { speedStrings } from './speed';
import { transferStrings } from './transfer';
import { widgetStrings } from './widget';

export const ja: Strings = {
  ...commonStrings,
  ...compassStrings,
  ...destinationStrings,
  ...detailStrings,
  ...formStrings,
  ...helpStrings,
  ...listStrings,
  ...mapStrings,
  ...positionStrings,
  ...searchStrings,
  ...settingsStrings,
  ...speedStrings,
  ...transferStrings,
  ...widgetStrings,
};

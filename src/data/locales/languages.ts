import type { Translated } from '../../types/words';
import * as build from './strings/build';
import * as circuits from './strings/circuits';
import * as common from './strings/common';
import * as designer from './strings/designer';
import * as guide from './strings/guide';
import * as measuring from './strings/measuring';
import * as privacy from './strings/privacy';
import * as pro from './strings/pro';
import * as reverse from './strings/reverse';
import * as running from './strings/running';
import * as saved from './strings/saved';
import * as solving from './strings/solving';
import * as steps from './strings/steps';
import * as tolerance from './strings/tolerance';
import * as typing from './strings/typing';
import * as warnings from './strings/warnings';

export const en = {
  ...build.en,
  ...common.en,
  ...designer.en,
  ...guide.en,
  ...pro.en,
  ...reverse.en,
  ...running.en,
  ...saved.en,
  ...tolerance.en,
  ...circuits.en,
  ...privacy.en,
  ...solving.en,
  ...typing.en,
  ...steps.en,
  ...measuring.en,
  ...warnings.en,
};

export type Strings = Translated<typeof en>;

export const es: Strings = {
  ...build.es,
  ...common.es,
  ...designer.es,
  ...guide.es,
  ...pro.es,
  ...reverse.es,
  ...running.es,
  ...saved.es,
  ...tolerance.es,
  ...circuits.es,
  ...privacy.es,
  ...solving.es,
  ...typing.es,
  ...steps.es,
  ...measuring.es,
  ...warnings.es,
};

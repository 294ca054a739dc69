import { actions } from './actions';
import { auditLog } from './auditLog';
import { auth } from './auth';
import { common } from './common';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { firms } from './firms';
import { inbox } from './inbox';
import { incidents } from './incidents';
import { instructions } from './instructions';
import { organization } from './organization';
import { people } from './people';
import { personItems } from './personItems';
import { risks } from './risks';
import { settings } from './settings';
import { shell } from './shell';
import { signature } from './signature';
import { sync } from './sync';
import { tasks } from './tasks';

export const tr = {
  actions,
  auditLog,
  auth,
  common,
  dashboard,
  documents,
  firms,
  inbox,
  incidents,
  instructions,
  organization,
  people,
  personItems,
  risks,
  settings,
  shell,
  signature,
  sync,
  tasks,
};

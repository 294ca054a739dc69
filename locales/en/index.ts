import { actions } from './actions';
import { auditLog } from './auditLog';
import { auth } from './auth';
import { common } from './common';
import { dashboard } from './dashboard';
import { firms } from './firms';
import { inbox } from './inbox';
import { incidents } from './incidents';
import { organization } from './organization';
import { people } from './people';
import { settings } from './settings';
import { shell } from './shell';
import { signature } from './signature';
import { sync } from './sync';
import { tasks } from './tasks';

export const en = {
  actions,
  auditLog,
  auth,
  common,
  dashboard,
  firms,
  inbox,
  incidents,
  organization,
  people,
  settings,
  shell,
  signature,
  sync,
  tasks,
};

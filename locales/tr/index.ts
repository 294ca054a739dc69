import { actions } from './actions';
import { auditLog } from './auditLog';
import { audits } from './audits';
import { auth } from './auth';
import { common } from './common';
import { contracts } from './contracts';
import { dashboard } from './dashboard';
import { declarations } from './declarations';
import { documents } from './documents';
import { firms } from './firms';
import { hazmat } from './hazmat';
import { inbox } from './inbox';
import { incidents } from './incidents';
import { instructions } from './instructions';
import { materials } from './materials';
import { organization } from './organization';
import { people } from './people';
import { peopleImport } from './peopleImport';
import { personItems } from './personItems';
import { risks } from './risks';
import { settings } from './settings';
import { shell } from './shell';
import { signature } from './signature';
import { sync } from './sync';
import { tasks } from './tasks';
import { visits } from './visits';
import { workPlan } from './workPlan';

export const tr = {
  actions,
  auditLog,
  audits,
  auth,
  common,
  contracts,
  dashboard,
  declarations,
  documents,
  firms,
  hazmat,
  inbox,
  incidents,
  instructions,
  materials,
  organization,
  people,
  peopleImport,
  personItems,
  risks,
  settings,
  shell,
  signature,
  sync,
  tasks,
  visits,
  workPlan,
};

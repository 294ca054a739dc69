import { actions } from './actions';
import { analyses } from './analyses';
import { approvals } from './approvals';
import { auditLog } from './auditLog';
import { audits } from './audits';
import { auth } from './auth';
import { brand } from './brand';
import { common } from './common';
import { contracts } from './contracts';
import { dashboard } from './dashboard';
import { declarations } from './declarations';
import { documents } from './documents';
import { emergency } from './emergency';
import { firms } from './firms';
import { hazmat } from './hazmat';
import { health } from './health';
import { hr } from './hr';
import { inbox } from './inbox';
import { incidents } from './incidents';
import { insights } from './insights';
import { inspection } from './inspection';
import { instructions } from './instructions';
import { materials } from './materials';
import { measurements } from './measurements';
import { members } from './members';
import { modules } from './modules';
import { obligations } from './obligations';
import { organization } from './organization';
import { people } from './people';
import { peopleImport } from './peopleImport';
import { personItems } from './personItems';
import { portfolio } from './portfolio';
import { privacy } from './privacy';
import { responsibilities } from './responsibilities';
import { risks } from './risks';
import { settings } from './settings';
import { shell } from './shell';
import { signature } from './signature';
import { sync } from './sync';
import { tasks } from './tasks';
import { termination } from './termination';
import { trainings } from './trainings';
import { visits } from './visits';
import { workPlan } from './workPlan';

export const tr = {
  actions,
  analyses,
  approvals,
  auditLog,
  audits,
  auth,
  brand,
  common,
  contracts,
  dashboard,
  declarations,
  documents,
  emergency,
  firms,
  hazmat,
  health,
  hr,
  inbox,
  incidents,
  insights,
  inspection,
  instructions,
  materials,
  measurements,
  members,
  modules,
  obligations,
  organization,
  people,
  peopleImport,
  personItems,
  portfolio,
  privacy,
  responsibilities,
  risks,
  settings,
  shell,
  signature,
  sync,
  tasks,
  termination,
  trainings,
  visits,
  workPlan,
};

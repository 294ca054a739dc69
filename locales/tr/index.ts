import { auth } from './auth';
import { common } from './common';
import { dashboard } from './dashboard';
import { inbox } from './inbox';
import { incidents } from './incidents';
import { organization } from './organization';
import { people } from './people';
import { shell } from './shell';
import { signature } from './signature';
import { sync } from './sync';
import { tasks } from './tasks';

export const tr = { auth, common, dashboard, inbox, incidents, organization, people, shell, signature, sync, tasks };

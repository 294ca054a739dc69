import type { ComponentType, ReactElement } from 'react';
import type { MenuName } from '@/config/modules';
import type { TranslationKey } from '@/locales/i18n';
import type { Replica } from '@/services/database/replica';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Permission, RecordTypeName, SyncState } from './api';
import type { GlyphName } from './icons';
import type { Navigation, RouteName } from './navigation';

/** An entry that a feature adds to a screen that it does not own. */
export interface Contribution {
  /** Ascending, and unique within its list. */
  order: number;
  /** Shown to members with any of these. Shown to all if absent. */
  permissions?: Permission[];
  /** Hidden from users with fewer memberships. */
  minOrganizationCount?: number;
}

export interface ComponentContribution<Props = object> extends Contribution {
  Component: ComponentType<Props>;
}

export interface TileContribution extends ComponentContribution {
  /** `modules` is the Modules tab itself. */
  menu: MenuName | 'modules';
}

export interface TabContribution extends Contribution {
  /** The tab's first screen, which is one of `listScreens`. The tab's own route is this name followed by `Tab`. */
  routeName: RouteName;
  titleKey: TranslationKey;
  icon: GlyphName;
  activeIcon: GlyphName;
  Badge?: ComponentType;
}

export interface LinkContribution extends Contribution {
  icon: GlyphName;
  titleKey: TranslationKey;
  open(navigation: Navigation): void;
}

export interface SetupStep extends LinkContribution {
  descriptionKey: TranslationKey;
  isDone(replica: Replica): Promise<boolean>;
}

/** Opens the list of exactly the records behind one count of the dashboard. */
export interface ComplianceLink extends Contribution {
  name: 'overdueActions' | 'expiredTrainings' | 'overdueAudits' | 'overdueMeasurements';
  open(navigation: Navigation): void;
}

/** One of the user's own drafts or recent entries on Field entry. */
export interface FieldActivity {
  id: string;
  icon: GlyphName;
  kindKey: TranslationKey;
  title: string;
  time: string;
  state: SyncState | 'draft';
  open(navigation: Navigation): void;
}

export interface FieldActivitySource extends Contribution {
  /** Every draft, and the newest `limit` saved entries. */
  listActivities(replica: Replica, limit: number): Promise<FieldActivity[]>;
}

/** A block above the Inbox's notifications. `Component` renders nothing while it has nothing to show. */
export interface InboxSection extends ComponentContribution {
  /** The items that wait for the user. They add to the tab's badge. */
  countPending(replica: Replica): Promise<number>;
}

/** How notifications, the calendar, the audit log and the Sync screen lead to a record. */
export interface RecordLink {
  type: RecordTypeName;
  icon: GlyphName;
  open(navigation: Navigation, id: string): void;
  /** Opens the form that corrects a refused PUT. */
  edit?(navigation: Navigation, id: string): void;
  /** Opens the form that corrects a refused POST. Keyed by the last segment of the request's path. */
  commandForms?: Record<string, (navigation: Navigation, refusedCommand: QueuedWrite) => void>;
}

/** What a directory under app/ adds to the app. */
export interface FeatureManifest {
  /** Stack.Screen elements that keep the tab bar. */
  listScreens?: ReactElement;
  /** Stack.Screen elements that cover the tab bar. */
  detailScreens?: ReactElement;
  /** Stack.Screen elements that open as modals. */
  formScreens?: ReactElement;
  tabs?: TabContribution[];
  tiles?: TileContribution[];
  dashboardCards?: ComponentContribution[];
  setupSteps?: SetupStep[];
  /** The MenuTile elements at the top of Field entry. */
  fieldEntries?: ComponentContribution[];
  fieldActivitySources?: FieldActivitySource[];
  drawerLinks?: LinkContribution[];
  complianceLinks?: ComplianceLink[];
  inboxSections?: InboxSection[];
  settingsSections?: ComponentContribution[];
  /** Tabs of the personnel file. */
  personTabs?: (ComponentContribution<{ personId: string }> & { titleKey: TranslationKey })[];
  /** Sections of the personnel file's Job tab. */
  personJobSections?: ComponentContribution<{ personId: string }>[];
  /** Sections below the calendar's agenda, for records that have a month (1 to 12) and no day. */
  calendarSections?: ComponentContribution<{ year: number; month: number }>[];
  /** Mounted beside the tabs for as long as an organization is open. */
  effects?: ComponentContribution[];
  recordLinks?: RecordLink[];
}

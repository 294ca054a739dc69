import { useDeleteAction } from '@/components/screen/useDeleteAction';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useReports } from '@/hooks/useReports';
import { useCanEdit, usePermission, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import {
  buildIncidentClosure,
  buildIncidentDeletion,
  buildIncidentReopening,
  type Incident,
  isSgkNoticePending,
} from '@/models/incidents';
import { buildIncidentReport } from './incidentReport';

type OptionalAction = SheetAction | false;

interface IncidentActions {
  /** The button at the foot of the screen. */
  nextStep: SheetAction;
  menuActions: OptionalAction[];
  isBusy: boolean;
}

/** What the member can do with the incident in its current status. */
export function useIncidentActions(incident: Incident): IncidentActions {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const { getNow } = useSession().workspace;
  const { sharePdf } = useReports();
  const { id, type, status } = incident;
  const canInvestigate = useCanEdit('incident:investigate', incident);
  const canEdit = useCanEdit('incident:write', incident) && (status === 'open' || canInvestigate);
  const canRecordNotice = usePermission('incident:recordSgkNotice') && type === 'accident';
  const isNoticePending = isSgkNoticePending(incident);
  const isClosable = type === 'accident' ? status === 'investigated' && !isNoticePending : status !== 'closed';

  const command = useOperation(queueWrite, t('common.saved'));
  const sharing = useOperation(() => sharePdf((context) => buildIncidentReport(context, incident)));
  const deleteAction = useDeleteAction(buildIncidentDeletion(incident));
  const shareAction: SheetAction = { label: t('common.sharePdf'), icon: 'share-outline', onPress: sharing.run };
  const editAction: OptionalAction = canEdit && {
    label: t('incidents.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('IncidentForm', { id }),
  };
  const noticeAction: OptionalAction = canRecordNotice && {
    label: t(isNoticePending ? 'incidents.sgk.record' : 'incidents.sgk.correct'),
    icon: 'receipt-outline',
    onPress: () => navigation.navigate('SgkNoticeForm', { id }),
  };
  const investigateAction: OptionalAction = canInvestigate &&
    status !== 'closed' && {
      label: t(status === 'open' ? 'incidents.investigate' : 'incidents.editInvestigation'),
      icon: 'search-outline',
      onPress: () => navigation.navigate('InvestigationForm', { id }),
    };
  const closeAction: OptionalAction = canInvestigate &&
    isClosable && {
      label: t('incidents.close'),
      icon: 'checkmark-done-outline',
      onPress: () => command.run(buildIncidentClosure(incident, getNow())),
    };
  const reopenAction: OptionalAction = canInvestigate &&
    status === 'closed' && {
      label: t('incidents.reopen'),
      icon: 'arrow-undo-outline',
      onPress: () => command.run(buildIncidentReopening(incident)),
    };

  const firstStep = status === 'open' && (investigateAction || editAction);
  const nextStep = (isNoticePending && noticeAction) || firstStep || closeAction || shareAction;
  const actions = [
    shareAction,
    editAction,
    investigateAction,
    noticeAction,
    closeAction,
    reopenAction,
    canEdit && deleteAction,
  ];
  return {
    nextStep,
    menuActions: actions.filter((action) => action !== nextStep),
    isBusy: command.isRunning || sharing.isRunning,
  };
}

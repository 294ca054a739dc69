import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { ReasonSheet } from '@/components/ReasonSheet';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import {
  type ApplicationDetails,
  buildApplicationMove,
  buildApplicationRejection,
  buildInterviewScheduling,
  findCurrentOffer,
  OPEN_STAGES,
  type OpenStage,
} from '@/models/applications';

const STAGE_ICONS = {
  applied: 'file-tray-outline',
  screening: 'funnel-outline',
  interview: 'chatbubbles-outline',
  offer: 'document-text-outline',
} as const;
const REJECTION_REASONS = ['experience', 'salary', 'withdrew', 'filled'] as const;

interface ApplicationActions {
  listActions(application: ApplicationDetails): (SheetAction | false)[];
  /** The step that normally follows. */
  getNextAction(application: ApplicationDetails): SheetAction;
  /** Render these outside the cards, which unmount when their stage changes. */
  sheets: ReactElement;
}

export function useApplicationActions(): ApplicationActions {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { DatePicker } = useAppContext().services;
  const { queueWrite } = useWrites();
  const saving = useOperation(queueWrite, t('common.saved'));
  const [interview, setInterview] = useState<{ application: ApplicationDetails; initialTime: Date }>();
  // The application outlives `isOpen`, so that the sheet keeps its title while it closes.
  const [rejection, setRejection] = useState<{ application: ApplicationDetails; isOpen: boolean }>();

  function getMoveAction(application: ApplicationDetails, stage: OpenStage): SheetAction {
    return {
      label: t(`hr.applications.moveTo.${stage}`),
      icon: STAGE_ICONS[stage],
      onPress: () => saving.run(buildApplicationMove(application, stage)),
    };
  }

  function getInterviewAction(application: ApplicationDetails): SheetAction {
    const initialTime = application.interviewAt
      ? dayjs(application.interviewAt)
      : dayjs().add(1, 'day').startOf('hour');
    return {
      label: t(application.interviewAt ? 'hr.interviews.reschedule' : 'hr.interviews.schedule'),
      icon: 'calendar-outline',
      onPress: () => setInterview({ application, initialTime: initialTime.toDate() }),
    };
  }

  function getOfferAction(application: ApplicationDetails): SheetAction {
    const offer = findCurrentOffer(application);
    return offer
      ? {
          label: t('hr.offers.show'),
          icon: 'cash-outline',
          onPress: () => navigation.navigate('OfferDetail', { id: offer.id }),
        }
      : {
          label: t('hr.offers.add'),
          icon: 'cash-outline',
          onPress: () => navigation.navigate('OfferForm', { applicationId: application.id }),
        };
  }

  function getHireAction({ id }: ApplicationDetails): SheetAction {
    return {
      label: t('hr.hire.start'),
      icon: 'person-add-outline',
      onPress: () => navigation.navigate('HireForm', { applicationId: id }),
    };
  }

  function listActions(application: ApplicationDetails): (SheetAction | false)[] {
    const { stage } = application;
    const moveActions = OPEN_STAGES.filter((other) => other !== stage).map((other) =>
      getMoveAction(application, other),
    );
    if (stage === 'rejected') return moveActions;
    return [
      stage === 'offer' && getHireAction(application),
      stage === 'offer' ? getOfferAction(application) : getInterviewAction(application),
      ...moveActions,
      {
        label: t('hr.applications.reject'),
        icon: 'close-circle-outline',
        tone: 'danger',
        onPress: () => setRejection({ application, isOpen: true }),
      },
    ];
  }

  function getNextAction(application: ApplicationDetails): SheetAction {
    const { stage, interviewAt } = application;
    if (stage === 'applied' || stage === 'rejected') return getMoveAction(application, 'screening');
    if (stage === 'screening' || (stage === 'interview' && !interviewAt)) return getInterviewAction(application);
    const canHire = stage === 'offer' && findCurrentOffer(application)?.status === 'accepted';
    return canHire ? getHireAction(application) : getOfferAction(application);
  }

  async function rejectApplication(application: ApplicationDetails, reason: string): Promise<void> {
    await queueWrite(buildApplicationRejection(application, reason));
    showToast(t('common.saved'));
  }

  function scheduleInterview(application: ApplicationDetails, time: Date): void {
    setInterview(undefined);
    saving.run(buildInterviewScheduling(application, time.toISOString()));
  }

  const sheets = (
    <>
      {interview && (
        <DatePicker
          title={t('hr.applications.fields.interviewAt')}
          mode="datetime"
          value={interview.initialTime}
          onConfirm={(time) => scheduleInterview(interview.application, time)}
          onCancel={() => setInterview(undefined)}
        />
      )}
      {rejection && (
        <ReasonSheet
          isVisible={rejection.isOpen}
          tone="danger"
          title={rejection.application.candidate.fullName}
          label={t('hr.applications.fields.rejectionReason')}
          submitLabel={t('hr.applications.reject')}
          suggestions={REJECTION_REASONS.map((reason) => t(`hr.applications.rejectionReasons.${reason}`))}
          onSubmit={(reason) => rejectApplication(rejection.application, reason)}
          onClose={() => setRejection({ ...rejection, isOpen: false })}
        />
      )}
    </>
  );
  return { listActions, getNextAction, sheets };
}

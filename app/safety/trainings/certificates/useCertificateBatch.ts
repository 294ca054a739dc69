import { useEffect, useRef } from 'react';
import { type Operation, useOperation } from '@/hooks/useOperation';
import { useReplicaFactory } from '@/hooks/useReplicaQuery';
import { useReports } from '@/hooks/useReports';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import {
  type Attendee,
  buildCertificateAttachment,
  buildCertificateIssue,
  countAttendances,
  listAttendees,
} from '@/models/attendances';
import type { Training } from '@/models/trainings';
import { buildCertificateReport } from './certificateReport';

/**
 * Has the server number the certificates, then renders each missing PDF. Every PDF is a queued write of its own, so
 * running the batch again continues where it stopped. Leaving the screen stops it.
 */
export function useCertificateBatch(training: Training): Operation<void> {
  const t = useTranslate();
  const { files, sync } = useSession().workspace;
  const createReplica = useReplicaFactory();
  const { queueWrite } = useWrites();
  const { createPdf } = useReports();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function requestNumbers(): Promise<void> {
    const { present, numbered } = await countAttendances(createReplica(), training.id);
    if (numbered === present) return;
    if (training.status !== 'certified') await queueWrite(buildCertificateIssue(training));
    await sync.requestPush();
    await sync.requestPull(training.orgId);
  }

  async function attachPdf(attendee: Attendee): Promise<void> {
    const pdf = await createPdf(({ replica }) => buildCertificateReport(replica, training, attendee));
    await queueWrite(buildCertificateAttachment(training, attendee, await files.importFile(training.orgId, pdf)));
  }

  return useOperation(async () => {
    await requestNumbers();
    const attendees = await listAttendees(createReplica(), { trainingId: training.id, view: 'unprinted' });
    for (const attendee of attendees) {
      if (!isMounted.current) return;
      await attachPdf(attendee);
    }
    showToast(
      attendees.length > 0 ? t('trainings.certificate.ready', { count: attendees.length }) : t('common.savedOffline'),
    );
  });
}

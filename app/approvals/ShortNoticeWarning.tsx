import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useTranslate } from '@/hooks/useTranslate';
import { calculateNoticeEnd } from '@/models/terminations';
import { formatDate } from '@/utils/format';

interface Props {
  noticeDate: string;
  /** Null where no notice period applies. */
  noticeWeeks: number | null;
  terminationDate: string;
}

export function ShortNoticeWarning({ noticeDate, noticeWeeks, terminationDate }: Props): ReactElement | null {
  const t = useTranslate();
  if (noticeWeeks === null) return null;
  const noticeEnd = calculateNoticeEnd(noticeDate, noticeWeeks);
  if (terminationDate >= noticeEnd) return null;
  return <Banner tone="warning" message={t('termination.shortNotice', { date: formatDate(noticeEnd) })} />;
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { type Attendee, getMark } from '@/models/attendances';
import { CertificateShareButton } from '../certificates/CertificateShareButton';

const MARK_APPEARANCE = {
  present: { tone: 'success', icon: 'checkmark' },
  absent: { tone: 'danger', icon: 'close' },
  unmarked: { tone: 'neutral', icon: 'ellipse-outline' },
} as const;

interface Props {
  attendee: Attendee;
  /** Absent if attendance cannot be marked. */
  onMark?(isPresent: boolean): void;
}

function MarkButtons({ attendee, onMark }: Required<Props>): ReactElement {
  const t = useTranslate();
  const { tones, inputBorder } = usePalette();
  const { fullName } = attendee.person;
  return (
    <Row role="radiogroup" aria-label={fullName}>
      {(['present', 'absent'] as const).map((mark) => {
        const { tone, icon } = MARK_APPEARANCE[mark];
        const isSelected = getMark(attendee) === mark;
        const selectedStyle = { borderWidth: 2, borderColor: tones[tone].text, backgroundColor: tones[tone].tint };
        return (
          <Touchable
            key={mark}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${t(`trainings.attendance.views.${mark}`)}: ${fullName}`}
            onPress={() => !isSelected && onMark(mark === 'present')}
            style={[styles.mark, isSelected ? selectedStyle : { borderColor: inputBorder }]}
          >
            <Icon name={icon} size={24} tone={isSelected ? tone : 'neutral'} />
          </Touchable>
        );
      })}
    </Row>
  );
}

export function MarkBadge({ attendee }: Pick<Props, 'attendee'>): ReactElement {
  const t = useTranslate();
  const mark = getMark(attendee);
  return <Badge {...MARK_APPEARANCE[mark]} label={t(`trainings.attendance.views.${mark}`)} />;
}

export function AttendeeCard({ attendee, onMark }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id, person, certificateNo, markedAt, syncState } = attendee;
  const description = certificateNo ? t('trainings.certificate.number', { number: certificateNo }) : person.jobTitle;

  function renderControl(): ReactElement | null {
    if (certificateNo) return <CertificateShareButton attendee={attendee} />;
    if (onMark) return <MarkButtons attendee={attendee} onMark={onMark} />;
    return markedAt ? <MarkBadge attendee={attendee} /> : null;
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={person.fullName} />}
        title={person.fullName}
        // A badge would change the row's height, and move the next person's buttons under the user's thumb.
        subtitle={syncState === 'pending' ? t('sync.pending') : description}
        subtitleTone={syncState === 'pending' ? 'warning' : 'neutral'}
        badges={syncState === 'rejected' && <SyncBadge state={syncState} />}
        control={renderControl()}
        onPress={() => navigation.navigate('AttendanceDetail', { id })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: CONTROL_HEIGHT.input,
    height: CONTROL_HEIGHT.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});

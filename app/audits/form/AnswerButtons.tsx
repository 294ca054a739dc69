import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { Answer } from '@/models/auditAnswers';
import { ANSWER_APPEARANCE, ANSWERS } from '../appearance';

interface Props {
  label: string;
  value: Answer | undefined;
  onChange(answer: Answer): void;
}

export function AnswerButtons({ label, value, onChange }: Props): ReactElement {
  const t = useTranslate();
  const { tones, inputBorder } = usePalette();

  return (
    <Row role="radiogroup" aria-label={label}>
      {ANSWERS.map((answer) => {
        const { icon, tone } = ANSWER_APPEARANCE[answer];
        const isSelected = answer === value;
        const selectedStyle = { borderWidth: 2, borderColor: tones[tone].text, backgroundColor: tones[tone].tint };
        return (
          <Touchable
            key={answer}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`audits.answers.${answer}`)}
            onPress={() => onChange(answer)}
            style={[styles.button, isSelected ? selectedStyle : { borderColor: inputBorder }]}
          >
            {isSelected && <Icon name={icon} tone={tone} size={16} />}
            <Typography variant="bodyStrong" tone={isSelected ? tone : undefined} style={styles.label}>
              {t(`audits.answers.${answer}`)}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '23%',
    paddingHorizontal: SPACING.xs,
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

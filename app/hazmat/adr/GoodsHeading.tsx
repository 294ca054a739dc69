import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import type { Schemas } from '@/types/api';
import { formatClassification, getGoodsName } from './goodsText';
import { OrangePlate } from './OrangePlate';

interface Props {
  goods: Schemas['AdrClassification'];
  badge?: ReactElement;
}

/** The orange plate, name and classification at the top of a card. */
export function GoodsHeading({ goods, badge }: Props): ReactElement {
  const classification = formatClassification(goods);
  return (
    <Row gap="md">
      <OrangePlate unNumber={goods.unNumber} />
      <Fill>
        <Row isWrapping>
          <View style={styles.text}>
            <Typography selectable variant="subheading">
              {getGoodsName(goods)}
            </Typography>
            {classification ? (
              <Typography variant="caption" tone="neutral">
                {classification}
              </Typography>
            ) : null}
          </View>
          {badge}
        </Row>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });

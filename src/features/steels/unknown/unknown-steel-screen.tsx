import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { useFormatter } from '../../../context/use-formatter';
import {
  COUPON_PREPARATION,
  COUPON_TEMPERING,
  QUENCH_TEST,
  SNAP_TEST,
  SPARK_TEST,
} from '../../../domain/steels/coupon-test';
import { CouponTestSection } from './coupon-test-section';
import { QuenchDrawing } from './quench-drawing';
import { SnapDrawing } from './snap-drawing';
import { SparkDrawing } from './spark-drawing';

export function UnknownSteelScreen(): ReactNode {
  const { formatContentText } = useFormatter();
  return (
    <Screen title="Unknown steel">
      <Text color="textSecondary">
        Three tests on an offcut show whether it hardens, and in what. They cannot name the grade.
      </Text>
      <Banner
        tone="warning"
        title="Never heat plated steel"
        message="Zinc, cadmium and old paint give off poisonous fumes. If it has a bright, spangled or yellowish coating, leave it out of the fire."
      />
      <Section title="1. Cut coupons">
        <Card>
          <Text>{formatContentText(COUPON_PREPARATION)}</Text>
        </Card>
      </Section>
      <CouponTestSection
        stepNumber={2}
        test={SPARK_TEST}
        renderDrawing={(outcome) => <SparkDrawing outcome={outcome ?? 'bursts'} />}
      />
      <CouponTestSection
        stepNumber={3}
        test={QUENCH_TEST}
        renderDrawing={(outcome) => <QuenchDrawing outcome={outcome} />}
      />
      <CouponTestSection
        stepNumber={4}
        test={SNAP_TEST}
        renderDrawing={(outcome) => <SnapDrawing outcome={outcome} />}
      />
      <Section title="5. Temper, and write it down">
        <Card>
          <Text>{formatContentText(COUPON_TEMPERING)}</Text>
          <Button
            label="Record a heat treatment"
            onPress={() => router.navigate('/heat-treatments/new')}
          />
        </Card>
      </Section>
    </Screen>
  );
}

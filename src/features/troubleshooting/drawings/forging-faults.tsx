import { type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '../../../components/theme';

const SCALE_COLOR = '#6B2410';

/** Fills `outline` as steel that is cold on the left and at a yellow heat on the right. */
function HotSteel({ outline }: { outline: string }): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor="#5F6A73" />
          <Stop offset={0.3} stopColor="#C22B16" />
          <Stop offset={0.65} stopColor="#F5822E" />
          <Stop offset={1} stopColor="#FFBE45" />
        </LinearGradient>
      </Defs>
      <Path d={outline} fill={`url(#${gradientId})`} />
    </>
  );
}

export function OpenWeld(): ReactNode {
  return (
    <>
      <HotSteel outline="M4 52H36V34H80C104 34 124 28 144 17L152 37C128 49 104 55 78 56C104 57 128 57 152 60L150 82C126 79 104 78 80 78H36V60H4Z" />
      <Path
        d="M37 41H80C104 41 126 35 146 24M37 48.5H80C106 48 128 42 149 31M37 56H78M37 63.5H80C104 63 128 64 151 67M37 71H80C104 71 128 72 150 75"
        stroke={SCALE_COLOR}
        strokeWidth={1.2}
      />
    </>
  );
}

export function BurntBar(): ReactNode {
  const { accent } = useColors();
  return (
    <>
      <HotSteel outline="M4 50H82l5 3l5 -4l6 6l6 -3l4 6l7 1l-3 6l5 5l-8 2l-3 5l-7 -3l-6 4l-6 -3l-5 1H4ZM122 80l6 -2l3 5l-5 4ZM110 86l5 -1l1 5l-5 1Z" />
      <Path
        d="M86 60h0.5M94 68h0.5M99 61h0.5M106 66h0.5M84 69h0.5"
        stroke={SCALE_COLOR}
        strokeWidth={3.5}
      />
      <Path d="M98 44L102 28M111 47L128 28M121 58L139 54" stroke={accent} strokeWidth={1.2} />
      <Path
        d="M104 12v12M99 15l10 6M109 15l-10 6M134 13v16M127 17l14 8M141 17l-14 8M148 46v12M143 49l10 6M153 49l-10 6"
        stroke={accent}
        strokeWidth={1.8}
      />
    </>
  );
}

export function SplitTaper(): ReactNode {
  const { danger } = useColors();
  return (
    <>
      <HotSteel outline="M4 32H60L136 39Q146 41 143 45Q128 45 118 50Q128 55 143 55Q146 59 136 61L60 68H4Z" />
      <Path d="M118 50l-7 -1l-6 2l-8 -1" stroke={SCALE_COLOR} strokeWidth={1.5} />
      <Circle cx={129} cy={50} r={27} stroke={danger} strokeWidth={2.5} />
    </>
  );
}

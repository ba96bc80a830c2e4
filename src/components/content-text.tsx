import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../context/use-formatter';
import type { GlossaryTerm } from '../domain/glossary/glossary';
import { splitTermLinks } from '../domain/glossary/term-links';
import { GlossaryTermSheet } from './glossary-term-sheet';
import { Text, type TextProps } from './text';

type ContentTextProps = Omit<TextProps, 'children'> & { text: string };

/** Shows bundled text in the user's units. Each `[[term-id]]` link opens its definition in a sheet. */
export function ContentText({ text, ...textProps }: ContentTextProps): ReactNode {
  const { formatContentText } = useFormatter();
  const [openTerm, setOpenTerm] = useState<GlossaryTerm | null>(null);
  return (
    <>
      <Text {...textProps}>
        {splitTermLinks(formatContentText(text)).map((segment, index) =>
          segment.term ? (
            <Text
              key={index}
              role="link"
              variant={textProps.variant}
              weight={textProps.weight}
              color="accent"
              style={styles.link}
              onPress={() => setOpenTerm(segment.term)}
            >
              {segment.text}
            </Text>
          ) : (
            segment.text
          ),
        )}
      </Text>
      {openTerm && <GlossaryTermSheet term={openTerm} onChange={setOpenTerm} />}
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

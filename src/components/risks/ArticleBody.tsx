import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';
import { usePlatform } from '../../platform/PlatformContext';
import { createStyles, FONT_FAMILIES, spacing, useTheme } from '../../theme';
import { AppText } from '../common';
import { ImagePreview } from '../info/ImagePreview';

const SUPPORTED_LINK_PATTERN = /^(https?|tel):/i;
const SERVER_FILE_PREFIX = '/files/';

function Link({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const { links } = usePlatform();
  const { colors } = useTheme();
  if (!SUPPORTED_LINK_PATTERN.test(url)) {
    return children;
  }
  return (
    <Text
      role="link"
      onPress={() => void links.openUrl(url)}
      style={[styles.link, { color: colors.primary }]}
    >
      {children}
    </Text>
  );
}

function getListMarker(item: ASTNode, list: ASTNode | undefined): string {
  return list?.type === 'ordered_list'
    ? `${Number(list.attributes.start ?? 1) + item.index}.`
    : '•';
}

function renderPlainBlock(node: ASTNode): ReactElement {
  return (
    <AppText key={node.key} variant="bodyLarge">
      {node.content.trimEnd()}
    </AppText>
  );
}

/** The library's own rules use bare `Text`, and load images from any host. */
const RULES: RenderRules = {
  text: node => node.content,
  code_inline: node => node.content,
  code_block: renderPlainBlock,
  fence: renderPlainBlock,
  textgroup: (node, children, parents) => {
    const isHeading = parents.some(parent => parent.type.startsWith('heading'));
    return (
      <AppText
        key={node.key}
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'label' : 'bodyLarge'}
      >
        {children}
      </AppText>
    );
  },
  list_item: (node, children, [list]) => (
    <View key={node.key} style={styles.listItem}>
      <AppText
        aria-hidden={list?.type === 'bullet_list'}
        variant="bodyLarge"
        color="primary"
        style={styles.marker}
      >
        {getListMarker(node, list)}
      </AppText>
      <View style={styles.listContent}>{children}</View>
    </View>
  ),
  link: (node, children) => (
    <Link key={node.key} url={String(node.attributes.href)}>
      {children}
    </Link>
  ),
  blocklink: (node, children) => (
    <View key={node.key} style={styles.block}>
      {children}
    </View>
  ),
  image: node => {
    const path = String(node.attributes.src);
    return (
      path.startsWith(SERVER_FILE_PREFIX) && (
        <View key={node.key} style={styles.block}>
          <ImagePreview path={path} title={String(node.attributes.alt)} resizeMode="contain" />
        </View>
      )
    );
  },
};

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown rules={RULES} style={useMarkdownStyles()}>
      {markdown}
    </Markdown>
  );
}

const useMarkdownStyles = createStyles(({ colors }) => ({
  body: { gap: spacing.md },
  paragraph: { marginTop: 0, marginBottom: 0, rowGap: spacing.xs },
  strong: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
  em: { fontFamily: FONT_FAMILIES.italic, fontStyle: 'normal' },
  bullet_list: { gap: spacing.sm },
  ordered_list: { gap: spacing.sm },
  blockquote: {
    marginLeft: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceMuted,
  },
  hr: { backgroundColor: colors.border },
  table: { borderColor: colors.borderStrong },
  tr: { borderColor: colors.borderStrong },
}));

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  marker: { flexShrink: 0 },
  listContent: { flex: 1, gap: spacing.sm },
  block: { width: '100%' },
});

import { type Href, router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { AccentHeader } from '@/components/layout/accent-header';
import { ScreenFrame } from '@/components/layout/screen-frame';
import { FormScrollView, PageContent } from '@/components/layout/scroll-body';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { joinSentences } from '@/helpers/format-text';

import { Logo } from './logo';

interface AlternativeLinkProps {
    question: string;
    title: string;
    href: Href;
}

function AlternativeLink({ question, title, href }: AlternativeLinkProps) {
    return (
        <Touchable
            role="link"
            label={joinSentences(question, title)}
            onPress={() => router.replace(href)}
            style={styles.link}
        >
            <Text variant="caption" color="textSecondary" isCentered>
                {question} <Text variant="captionStrong">{title}</Text>
            </Text>
        </Touchable>
    );
}

interface AuthFrameProps {
    headline: string;
    footer: ReactNode;
    alternative: AlternativeLinkProps;
}

export function AuthFrame({
    headline,
    footer,
    alternative,
    children,
}: PropsWithChildren<AuthFrameProps>) {
    const insets = useSafeAreaInsets();
    const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
    return (
        <ScreenFrame
            footer={
                <>
                    {footer}
                    {!isKeyboardVisible && <AlternativeLink {...alternative} />}
                </>
            }
        >
            <View style={styles.statusBarBackground(insets.top)} />
            <FormScrollView>
                <AccentHeader>
                    <View style={styles.hero}>
                        <Logo />
                        <Text
                            role="heading"
                            variant="headline"
                            color="onAccent"
                            allowFontScaling={false}
                        >
                            {headline}
                        </Text>
                    </View>
                </AccentHeader>
                <View style={styles.form}>
                    <PageContent>{children}</PageContent>
                </View>
            </FormScrollView>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create((theme) => ({
    statusBarBackground: (height: number) => ({ height, backgroundColor: theme.colors.accent }),
    hero: { gap: 28, padding: 24 },
    form: { paddingTop: theme.spacing.gap },
    link: { justifyContent: 'center' },
}));

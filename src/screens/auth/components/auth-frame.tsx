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
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';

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
    const isSmallScreen = useIsSmallScreen();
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
                    <View style={styles.hero(isSmallScreen)}>
                        <Logo />
                        <Text
                            role="heading"
                            variant={isSmallScreen ? 'title' : 'headline'}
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
    // The overlap hides a seam at fractional pixel heights.
    statusBarBackground: (height: number) => ({
        height: height + 1,
        marginBottom: -1,
        backgroundColor: theme.colors.accent,
    }),
    hero: (isSmallScreen: boolean) => ({
        gap: isSmallScreen ? 8 : 28,
        paddingHorizontal: 24,
        paddingVertical: isSmallScreen ? 12 : 24,
    }),
    form: { paddingTop: theme.spacing.gap },
    link: { justifyContent: 'center' },
}));

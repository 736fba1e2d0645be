const commonColors = {
    accent: '#5ee27a',
    onAccent: '#06130a',
    accentRaised: '#55cc6e',
    danger: '#dc2626',
    white: '#ffffff',
    ballRing: '#2f7d43',
    ballDimple: '#e2e4e2',
    plotBackground: '#0f3d21',
    plotLabel: '#c6ebd0',
};

// `textPrimary` differs by 1 from the other theme's `background`. Unistyles applies a theme without
// a React render, so React compares new props with the previous theme's values. If the two colours
// were equal, React would skip the update of a chip that switches between them.
export const darkColors = {
    ...commonColors,
    background: '#0a0b0a',
    tabBar: '#111311',
    tabBarBorder: '#111311',
    surface: '#171917',
    surfaceRaised: '#262926',
    border: '#343834',
    textPrimary: '#fefffe',
    textSecondary: '#a1a6a1',
    accentText: '#5ee27a',
    accentSurface: '#122a18',
    warning: '#fbbf24',
    warningSurface: '#2e2309',
    error: '#f87171',
    errorSurface: '#301414',
};

export const lightColors: typeof darkColors = {
    ...commonColors,
    background: '#ffffff',
    tabBar: '#ffffff',
    tabBarBorder: '#e4e8e4',
    surface: '#f3f5f3',
    surfaceRaised: '#e4e8e4',
    border: '#d0d5d0',
    textPrimary: '#0b0c0b',
    textSecondary: '#565c56',
    accentText: '#137333',
    accentSurface: '#dff9e4',
    warning: '#92400e',
    warningSurface: '#fef3c7',
    error: '#b91c1c',
    errorSurface: '#fee2e2',
};

export type ColorName = keyof typeof darkColors;

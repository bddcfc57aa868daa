import { createContext, useContext } from 'react';
import type { MD3Theme } from 'react-native-paper';

const navy = {
    100: '#d9e2ec',
    200: '#bcccdc',
    300: '#9fb3c8',
    600: '#486581',
    700: '#334e68',
    800: '#243b53',
    900: '#0B1F3A',
};
const grey = {
    50: '#f9fafb',
    100: '#f3f4f6',
    200: '#e5e7eb',
    300: '#d1d5db',
    400: '#9ca3af',
    500: '#6b7280',
    600: '#4b5563',
    700: '#374151',
    800: '#1f2937',
    900: '#111827',
};
const WHITE = '#ffffff';
const AMBER = '#F5A623';

export const space = { xs: 4, sm: 6, md: 8, tight: 10, lg: 12, xl: 16, xxl: 24 } as const;
export const radius = { tag: 4, smallPill: 6, row: 8, card: 12, sheet: 16, pill: 20 } as const;
export const MIN_TARGET = 44;
export const TABLET_SHORT_SIDE = 600;

/** A fill with the text and border that go on it. */
export interface Tint {
    fill: string;
    text: string;
    border: string;
}

const tint = (fill: string, text: string, border = fill): Tint => ({ fill, text, border });

const lightPalette = {
    appBar: tint(navy[700], WHITE),
    scoreboard: { fill: navy[600], text: WHITE, dim: '#e6ecf2', pill: navy[700], unlit: 'rgba(255,255,255,0.3)' },
    accent: '#1d4ed8',
    live: '#b91c1c',
    emphasis: AMBER,
    occupiedBase: AMBER,
    shadow: 'rgba(11,31,58,0.12)',
    badgeRim: 'rgba(255,255,255,0)',
    /** Over a graph's line in a club's colour, which may be close to the ground's. */
    lineWash: 'rgba(17,24,39,0.12)',
    marks: { win: WHITE, loss: grey[900], rim: grey[700] },
    lamps: { ball: '#4ade80', strike: '#facc15', out: '#f87171', unlit: grey[300] },
    battingSide: { R: '#b91c1c', L: '#1d4ed8', S: '#15803d' },
    pitch: {
        ball: tint('#15803d', WHITE, WHITE),
        strike: tint('#facc15', grey[900], WHITE),
        foul: tint(WHITE, grey[900], '#ca8a04'),
        out: tint('#C62828', WHITE, WHITE),
        pending: tint(grey[600], WHITE, WHITE),
        reached: tint('#1d4ed8', WHITE, WHITE),
    },
    chart: {
        ground: '#f5f5f0',
        zone: 'rgba(255,255,255,0.7)',
        grid: '#a0a0a0',
        frame: '#808080',
        dirt: '#e9e2cf',
        chalk: WHITE,
        figure: '#d3d6da',
        figureLight: '#e4e6e9',
        figureShade: '#b9bfc7',
        gear: '#8b939e',
        bat: '#c9a36b',
        helmet: '#003451',
    },
    graph: { ground: grey[50], line: navy[800] },
    field: { grass: '#d1f5de', infield: '#b8f3cd', dirt: '#dccba4', line: WHITE },
    neutral: tint(grey[100], grey[700], grey[200]),
    hit: tint('#dbeafe', '#1d4ed8', '#bfdbfe'),
    info: tint('#eff6ff', '#1d4ed8', '#bfdbfe'),
    success: tint('#dcfce7', '#166534', '#86efac'),
    warning: tint('#fef3c7', '#92400e', '#fcd34d'),
    /** For a pennant or a championship. */
    title: tint(AMBER, grey[900]),
    danger: tint('#fee2e2', '#b91c1c', '#fca5a5'),
};

export type Palette = typeof lightPalette;
export type Tone = 'neutral' | 'hit' | 'info' | 'success' | 'warning' | 'title' | 'danger';

const darkPalette: Palette = {
    ...lightPalette,
    appBar: tint(navy[800], WHITE),
    accent: '#93c5fd',
    live: '#fca5a5',
    shadow: 'rgba(0,0,0,0.3)',
    badgeRim: 'rgba(255,255,255,0.3)',
    lineWash: 'rgba(255,255,255,0.45)',
    marks: { win: WHITE, loss: '#000000', rim: grey[300] },
    lamps: { ...lightPalette.lamps, unlit: grey[600] },
    battingSide: { R: '#f87171', L: '#60a5fa', S: '#4ade80' },
    pitch: { ...lightPalette.pitch, foul: tint(grey[800], grey[50], '#facc15') },
    chart: {
        ground: grey[900],
        zone: 'rgba(255,255,255,0.05)',
        grid: grey[500],
        frame: grey[400],
        dirt: '#2b2a29',
        chalk: grey[500],
        figure: '#414b5a',
        figureLight: '#525d6d',
        figureShade: '#303947',
        gear: grey[500],
        bat: '#9c7c4e',
        helmet: navy[600],
    },
    graph: { ground: '#2a3444', line: navy[100] },
    field: { grass: '#1a3d2e', infield: '#1f5138', dirt: '#5a4a33', line: grey[400] },
    neutral: tint(grey[700], grey[200], grey[600]),
    hit: tint('#1e3a8a', '#dbeafe', '#1d4ed8'),
    info: tint('#172554', '#bfdbfe', '#1e40af'),
    success: tint('#14532d', '#bbf7d0', '#166534'),
    warning: tint('#451a03', '#fde68a', '#92400e'),
    danger: tint('#7f1d1d', '#fecaca', '#991b1b'),
};

const flat = (surface: string): MD3Theme['colors']['elevation'] => ({
    level0: 'transparent',
    level1: surface,
    level2: surface,
    level3: surface,
    level4: surface,
    level5: surface,
});

/** `colors` has those of Material's roles that the app and its Paper components use. */
export const lightTheme = {
    dark: false,
    palette: lightPalette,
    colors: {
        primary: navy[700],
        onPrimary: WHITE,
        primaryContainer: navy[100],
        onPrimaryContainer: navy[800],
        background: grey[50],
        surface: WHITE,
        onSurface: grey[900],
        surfaceVariant: grey[100],
        onSurfaceVariant: grey[600],
        surfaceDisabled: 'rgba(17,24,39,0.12)',
        onSurfaceDisabled: 'rgba(17,24,39,0.38)',
        outline: grey[400],
        outlineVariant: grey[200],
        error: '#C62828',
        onError: WHITE,
        inverseSurface: navy[800],
        inverseOnSurface: WHITE,
        inversePrimary: navy[200],
        backdrop: 'rgba(11,31,58,0.45)',
        scrim: '#000000',
        elevation: flat(WHITE),
    },
};

export type AppTheme = typeof lightTheme;

export const darkTheme: AppTheme = {
    dark: true,
    palette: darkPalette,
    colors: {
        primary: navy[300],
        onPrimary: grey[900],
        primaryContainer: navy[700],
        onPrimaryContainer: navy[100],
        background: grey[900],
        surface: grey[800],
        onSurface: grey[50],
        surfaceVariant: grey[700],
        onSurfaceVariant: grey[300],
        surfaceDisabled: 'rgba(249,250,251,0.12)',
        onSurfaceDisabled: 'rgba(249,250,251,0.38)',
        outline: grey[500],
        outlineVariant: grey[700],
        error: '#f87171',
        onError: grey[900],
        inverseSurface: navy[100],
        inverseOnSurface: navy[900],
        inversePrimary: navy[700],
        backdrop: 'rgba(0,0,0,0.6)',
        scrim: '#000000',
        elevation: flat(grey[800]),
    },
};

export const ThemeContext = createContext(lightTheme);

export const useAppTheme = (): AppTheme => useContext(ThemeContext);

import { z } from 'zod';

import { runNpx } from './project-copy';

const androidProjectSchema = z.object({ sourceDir: z.string() });

const expoModulesSchema = z.object({
    modules: z.array(z.object({ projects: z.array(androidProjectSchema) })),
});

const reactNativeConfigSchema = z.object({
    dependencies: z.record(
        z.string(),
        z.object({ platforms: z.object({ android: androidProjectSchema }) }),
    ),
});

function runAutolinking(directory: string, subcommand: string): unknown {
    const command = ['expo-modules-autolinking', subcommand, '--platform', 'android', '--json'];
    return JSON.parse(runNpx(directory, command));
}

/** Returns the Gradle project directory of each library that autolinking adds to the app. */
export function listAndroidLibraryDirectories(directory: string): string[] {
    const { modules } = expoModulesSchema.parse(runAutolinking(directory, 'resolve'));
    const { dependencies } = reactNativeConfigSchema.parse(
        runAutolinking(directory, 'react-native-config'),
    );
    return [
        ...modules.flatMap(({ projects }) => projects),
        ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ].map(({ sourceDir }) => sourceDir);
}

export const ballStrings = {
    ball: {
        unnamed: 'Sensor ball',
        unknown: 'Unknown',
        statuses: {
            disconnected: 'Disconnected',
            connecting: 'Connecting',
            connected: 'Connected',
            lowBattery: 'Low battery',
        },
        statusLabel: 'Ball: {{status}}',
        battery: 'Battery',
        batteryLabel: 'Battery {{level}}',
        firmware: 'Firmware',
        lastSeen: 'Last seen',
        now: 'Now',
        reconnect: 'Reconnect',
        pairAnother: 'Pair another ball',
        forget: 'Forget this ball',
        forgetTitle: 'Forget {{name}}?',
        forgetMessage: 'Your sessions stay. You will need to pair a ball before you putt again.',
        forgetConfirm: 'Forget ball',
        noBallTitle: 'No ball paired',
        noBallMessage: 'Rollmark needs your sensor ball to measure putts.',
    },
    pairing: {
        title: 'Pair ball',
        openSettings: 'Open Settings',
        signal: { strong: 'Strong signal', fair: 'Fair signal', weak: 'Weak signal' },
        starting: { title: 'Getting ready', message: 'Allow Bluetooth if your phone asks.' },
        scanning: {
            title: 'Looking for your ball',
            message: 'Keep it close to your phone. {{seconds}} s left.',
        },
        found: { title: 'Tap your ball', message: 'The strongest signal is usually the nearest.' },
        finished: {
            title: 'No ball found',
            message: 'Check that your ball is on and charged, and hold it next to your phone.',
        },
        failed: {
            title: 'The search stopped',
            message: 'Your phone could not search just now. Wait a moment and retry.',
        },
        permissionDenied: {
            title: 'Allow Bluetooth',
            message:
                'Rollmark needs Bluetooth to find your ball and receive your putts. Allow it in Settings.',
        },
        bluetoothOff: {
            title: 'Turn on Bluetooth',
            message: 'Bluetooth is off. The search starts as soon as you turn it on.',
        },
        locationOff: {
            title: 'Turn on Location',
            message:
                'This version of Android needs Location on to find Bluetooth devices. Rollmark never reads where you are.',
        },
        unsupported: {
            title: 'Bluetooth is not available',
            message:
                'This phone cannot connect to a sensor ball. You can still review your sessions here.',
        },
        connecting: { title: 'Connecting', message: 'Keep the ball close. This takes a moment.' },
        connectionFailed: {
            title: 'Could not connect',
            message: 'Move the ball closer and tap it again.',
        },
    },
} as const;

import type { Weather } from '@/domain';
import type { LiveFeed } from './liveFeed';
import { codeTable, inRange } from './values';

const MPS_PER_MPH = 0.44704;

const skyOf = codeTable<Weather['sky']>({
    Clear: 'clear',
    Sunny: 'clear',
    'Partly Cloudy': 'partly_cloudy',
    Cloudy: 'cloudy',
    Overcast: 'cloudy',
    Drizzle: 'drizzle',
    Rain: 'rain',
    Snow: 'snow',
    Dome: 'indoors',
    'Roof Closed': 'indoors',
});

const windDegreesOf = codeTable({
    'Out To LF': -45,
    'Out To CF': 0,
    'Out To RF': 45,
    'L To R': 90,
    'In From LF': 135,
    'In From CF': 180,
    'In From RF': -135,
    'R To L': -90,
});

/** The file has text: "77" in Fahrenheit, and "9 mph, Out To RF". Weather that is not known yet has no sky. */
export function weatherOf({ gameData: { weather } }: LiveFeed): Weather | undefined {
    const sky = skyOf(weather?.condition);
    if (!sky) return undefined;
    const fahrenheit = inRange(Number(weather?.temp), 1, 130);
    const [, mph, direction] = (sky !== 'indoors' && /^(\d\d?) mph, (.*)/.exec(weather?.wind ?? '')) || [];
    return {
        sky,
        celsius: fahrenheit && Math.round((fahrenheit - 32) / 1.8),
        windMps: mph ? Math.round(Number(mph) * MPS_PER_MPH) : undefined,
        windDegrees: windDegreesOf(direction),
    };
}

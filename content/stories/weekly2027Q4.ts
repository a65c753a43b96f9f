import type { WeeklyStory } from '../types';

export const WEEKLY_2027_Q4 = [
  {
    id: 'altbier-retronym',
    kind: 'style',
    weekStart: '2027-10-04',
    title: 'Acoustic guitar, landline, altbier',
    summary: 'Düsseldorf’s beer only became old when something newer came to town.',
    styleIds: ['altbier', 'kolsch'],
    imageKey: 'altbier',
    body: `Linguists call it a retronym: the new name that an old thing needs once it has a rival. Nobody played an acoustic guitar until there were electric ones. And nobody in Düsseldorf drank altbier, old beer, until the nineteenth century, when lager came up the railway from Bavaria and the stuff that had always been plain beer had to be called something.

So the word does not mean aged, and the beer is in fact best when very fresh. What is old is the yeast, the top-fermenting kind that nearly all of Germany used once and most of it abandoned. Düsseldorf’s brewers kept theirs, but they were not above learning from the competition. They ferment on the cool side and then store the beer cold for some weeks, just as a lager brewer would. Cologne, up the river, arrived at the same compromise in a paler shade.

The result is the color of a polished chestnut, with a taste of nuts and bread crust and a firm, clean bitterness that can reach 50 IBU. In the old town, a handful of houses brew it on the premises and serve it from barrels hoisted onto the counter. At Uerige, Füchschen and Schlüssel, a few minutes’ walk apart, the crowd stands outside in the street in most weathers.

The local dialect has contributed one more term. A couple of times a year, traditionally including a day in October, a stronger and hoppier batch is tapped. At Uerige it is called Sticke, from a word for doing something on the quiet, because news of it was supposedly passed among the regulars in a whisper.

The dates are now published on the internet. We await the retronym for the kind of secret that people didn’t know.`,
  },
] as const satisfies readonly WeeklyStory[];

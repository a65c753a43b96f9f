import type { WeeklyStory } from '../types';

export const WEEKLY_2026_Q4 = [
  {
    id: 'london-porter-flood',
    kind: 'style',
    weekStart: '2026-10-12',
    title: 'The hoop that fell at half past four',
    summary:
      'In October 1814, a London vat holding a million pints of porter gave one hour’s warning.',
    styleIds: ['english-porter'],
    imageKey: 'english-porter',
    body: `George Crick was not alarmed. An iron hoop had just dropped off one of the vats in his storehouse, but hoops did that two or three times a year, and nothing had ever come of it. It was about half past four on Monday, October 17, 1814. He wrote a note asking for someone to come and mend it.

The vat stood 22 feet high at the back of Meux’s Horse Shoe Brewery, off Tottenham Court Road, and it was full almost to the brim. London liked its porter aged. Months in wood gave the brown beer a tart, winey edge, and the great breweries had been outbuilding one another for decades to hold it all. This vat, with about a million pints inside, was far from the largest in town.

An hour later Crick still had the note in his hand when he heard it go. The rush of beer broke open other vessels, knocked down the brewery’s back wall and poured into St Giles, one of the poorest quarters of the city, where whole families lived in cellars. Eight people died, all of them women and children. Five had been gathered at the wake of a two-year-old boy.

The flood is often retold as a comedy, with crowds scooping free beer out of the gutters. The London papers of the day report nothing of the kind. An inquest found no one at fault, and the brewery was saved by a rebate of the duty it had paid on the lost porter.

Meux went on brewing at the site until 1921. The Dominion Theatre stands there now.`,
  },
  {
    id: 'the-coolship',
    kind: 'style',
    weekStart: '2026-10-19',
    title: 'A night in the attic',
    summary:
      'As the nights turn cold, a few Belgian brewers leave their work out with the shutters open.',
    styleIds: ['gueuze', 'fruit-lambic'],
    imageKey: 'gueuze',
    body: `Under the roof of the Cantillon brewery in Brussels is a copper pan about the size of a bedroom and no deeper than a bath. The walls beside it have slats where you would expect windows. Most brewers spend their working lives keeping the outdoors away from their beer, and this room was built to let it in.

The pan is a coolship. On a brewing day it is filled with boiling wort, the sweet liquid drawn from barley malt and raw wheat, and the attic disappears in steam. Then everyone goes home. Through the night, cold air slides over the surface and leaves behind whatever yeasts and bacteria it was carrying. In the morning the wort runs down into old barrels, which have residents of their own. No yeast is added at any point.

It only works in the cold half of the year, roughly from late October to early spring. On a summer night the wort cools too slowly and catches the wrong company. So lambic has a season, like oysters, and its brewers read the forecast as closely as any farmer.

What follows in the barrel is a relay. Bacteria arrive first, ordinary yeasts make most of the alcohol, other bacteria sour it, and the slow wild yeast Brettanomyces spends a year or two eating what the rest could not. No two barrels finish alike. A blender tastes along the rows, marries one-, two- and three-year-old lambic, and bottles the result, where the young beer’s leftover sugar turns to sparkle. That is gueuze: bone dry, and smelling of lemon peel, hay and cellar.

Some of the wort left out this season will not be poured until the next decade.`,
  },
  {
    id: 'where-the-smoke-went',
    kind: 'style',
    weekStart: '2026-10-26',
    title: 'Who put the smoke in Bamberg’s beer?',
    summary: 'The better question is who took it out of everyone else’s.',
    styleIds: ['rauchbier', 'marzen'],
    imageKey: 'rauchbier',
    body: `Nobody did, or not on purpose. To make malt, you soak barley until it sprouts and then dry it before it turns into grass. With luck and a good climate, sun and wind will do the drying. Otherwise you light a fire under it, and for much of history the heat came up through the grain with the smoke still attached.

Brewers did not find this romantic. Old manuals treat smokiness as a fault and rank fuels by how little of it they leave, with straw well ahead of wood. English maltsters were trying coke by the 1640s. Kilns that kept the fumes in a flue and sent only clean hot air through the grain spread across Europe in the nineteenth century, and within a few generations a flavor that had been ordinary for centuries was all but gone.

In Bamberg, in the north of Bavaria, two breweries never made the switch. Schlenkerla and Spezial still malt their own barley over burning beech logs. Underneath, the town’s classic rauchbier is a Märzen, a smooth amber lager of modest bitterness. On top is something that nearly every newcomer calls bacon.

There is no pork involved, and the resemblance really runs the other way. Burning wood releases aromatic compounds, guaiacol among them, that settle on whatever hangs above the fire. Most of us now meet them only at breakfast. Bacon tastes of the kiln.

If the first sip is too much, put the glass down and talk for five minutes. The nose stops reporting a steady smell, just as it stops noticing your own house, and when you come back there will be toast and toffee where the bonfire was.`,
  },
  {
    id: 'sinking-bubbles',
    kind: 'style',
    weekStart: '2026-11-02',
    title: 'The bubbles really are going down',
    summary: 'Three mathematicians, one settling stout and a glass turned upside down.',
    styleIds: ['irish-stout'],
    imageKey: 'irish-stout',
    body: `Watch a freshly poured Irish stout from the side and you will see something that should not happen. The bubbles are falling. They slide down the inside of the glass in pale sheets, and they keep it up for a minute or so. For years this was put down to a trick of the light, or of the hour, until high-speed film showed that they do sink.

Half of the explanation is size. Draft stout is charged with nitrogen as well as carbon dioxide, and forced through tiny holes in the tap. Nitrogen barely dissolves in beer, so its bubbles have little to feed on and stay about as wide as a hair. A bubble that small rises feebly. Any current can take it along.

The other half is the glass, as Eugene Benilov, Cathal Cummins and William Lee of the University of Limerick showed in 2012. A pint is narrower at the bottom than at the top. Bubbles rising straight up therefore move away from the sloping wall, leaving a thin layer of beer there with fewer bubbles in it. That layer is heavier than the froth in the middle, so it slips downward and drags its remaining bubbles with it. The center goes up, the edge comes down, and the edge is all you can see.

To check, they modeled a glass that was wide at the base and narrow at the rim, which they called the anti-pint. The current reversed.

You can repeat their other experiment with a can of nitro stout and any tall, straight-sided glass. Pour it two-thirds full and hold it at a tilt while it settles. Bubbles will climb along the upper wall and fall along the lower one, both at once.`,
  },
  {
    id: 'pilsen-1842',
    kind: 'style',
    weekStart: '2026-11-09',
    title: 'Seven years in Plzeň',
    summary: 'The world’s most copied beer began with a town ashamed of its own.',
    styleIds: ['czech-pilsner', 'german-pils'],
    imageKey: 'czech-pilsner',
    body: `1838. The beer in Plzeň, or Pilsen to its German speakers, has become an embarrassment. As the town tells it, 36 barrels are declared unfit and emptied in front of the town hall. Worse, people have started buying lager from elsewhere.

1839. The citizens who hold brewing rights agree to stop working separately and build one modern brewery between them. The young architect Martin Stelzer gets the job. The site, by the Radbuza River, has two gifts: sandstone soft enough to tunnel for cellars, and water with almost nothing dissolved in it.

1842. They have hired a Bavarian, Josef Groll, who is 29 and remembered chiefly for his bad manners. On October 5 he brews with Bavarian lager yeast, a great deal of Bohemian hops, and malt dried very pale by English methods. None of these is new, but they have not met in this water before. The soft water lets the hops be lavish without turning harsh, and the cold cellar drops the beer bright. The first casks are tapped on November 11, at the St Martin’s fair. Lager, as far as anyone present knows, is brown. This is gold.

1845. Groll’s contract runs out and is not renewed. He goes home to Vilshofen, where he will take over his father’s brewery and live another four decades in obscurity. Railways will carry his beer to Vienna, Paris and beyond, and imitators will borrow the town’s name until it means almost any pale lager at all. By 1898 the brewery will feel obliged to register a new trademark, Urquell, which is German for the original source.`,
  },
  {
    id: 'blindfold-test',
    kind: 'style',
    weekStart: '2026-11-16',
    title: 'For people who don’t like dark beer',
    summary: 'An experiment requiring two lagers, three mugs, a scarf and a friend.',
    styleIds: ['schwarzbier', 'german-pils', 'tripel'],
    imageKey: 'schwarzbier',
    body: `You will need one German pils and one schwarzbier, the black lager of Thuringia and Saxony. Tie the scarf over your eyes. Have the friend pour a little into three identical mugs, two of one beer and one of the other, and shuffle them.

First find the odd one out. Breweries call this a triangle test and use it to learn whether a change of recipe can be noticed at all; guessing alone will get you there one time in three. You will probably manage, since the schwarzbier has a thread of cocoa and the pils a sharper, grassier finish. Now answer the harder questions. Which is heavier? Which is stronger? Which would you rather have on a hot day?

Expect to hesitate. The pils runs from 4.4 to 5.2 percent alcohol and the schwarzbier from 4.4 to 5.4. Both are lean and dry. The blackness comes from a few parts in a hundred of deeply roasted malt, often with its husk removed so that it gives color without much char. It works like a drop of ink in a glass of water, and adds about as much weight. Body and strength come from the total amount of grain and sugar, which you cannot see. A Belgian tripel is the color of straw and may reach 9.5 percent.

There is no shame in having been fooled. In a study published in 2001, researchers in Bordeaux dyed a white wine red and gave it to 54 students of winemaking, who described it with the vocabulary of red wine.

Before the scarf comes off, point to the mug you liked best, and make your friend write it down.`,
  },
  {
    id: 'the-word-mild',
    kind: 'style',
    weekStart: '2026-11-23',
    title: 'Mild, adjective',
    summary: 'It once described beers that were pale, well hopped and twice as strong.',
    styleIds: ['dark-mild', 'english-bitter'],
    imageKey: 'dark-mild',
    body: `Sense one, now obsolete: young. In a Georgian or Victorian pub, mild beer was beer that had not been kept. Its opposite was stale, which was no insult either; stale beer had been matured until it turned tart, and it cost more. The word said nothing about color or strength. A London mild ale of the 1830s was pale, generously hopped and commonly 6 or 7 percent, and that was the bottom of the range. Cheese counters still use the word this way.

Sense two: weak. This meaning was supplied by the government. During the First World War, with grain short and munitions workers wanted sober, Britain capped how much beer could be brewed and how strong it could be. Mild, as the everyday pint, took the worst of it. Taxes kept it from ever climbing back. It had been growing darker since about 1900, and so it settled into the beer we know: brown, soft, tasting of toffee and nuts, and between 3 and 3.8 percent.

Sense three, from about 1960: old-fashioned. Mild had been the best-selling beer in England within the memory of everyone at the bar, and that was the trouble. It was what your father ordered. The young moved to bitter and then to lager, and mild retreated to the West Midlands and the northwest. Some breweries found that the same beer sold better with the word taken off the pump.

Sense four, rare, chiefly among brewers: difficult. There is no heap of hops or alcohol to hide behind, and getting a full, rounded flavor out of so little malt is one of the harder things in the trade. Said with respect.`,
  },
  {
    id: 'prohibition-alibi',
    kind: 'style',
    weekStart: '2026-11-30',
    title: 'Prohibition has an alibi',
    summary:
      'It gets the blame for light American lager, but the corn and rice were there decades earlier.',
    styleIds: ['american-lager', 'czech-pilsner'],
    imageKey: 'american-lager',
    body: `The charge is brought every December 5, the anniversary of repeal. America, it says, once drank rich, honest, all-malt beer. Then came thirteen dry years, and the brewers who survived took advantage of a nation with no memory by stretching their lager with cheap corn and rice.

The dates do not fit. Prohibition began in 1920. Anton Schwarz, a brewing chemist from Bohemia, was urging American brewers to use rice and corn some fifty years before that. Budweiser, launched in 1876, was made with rice long before anyone padlocked a saloon.

The motive is shaky too, as the historian Maureen Ogle has shown. Drinkers of the 1870s wanted the pale, sparkling beer that was coming out of Bohemia, and American barley would not make it. The six-row kind that farmers grew was loaded with protein, which left a lager heavy and turned it cloudy on ice. But it also had enzymes to spare, enough to convert the starch of a second grain that brought almost no protein with it. Corn and rice cleared the beer. They required an extra cooking vessel and extra skill, and the results were sold at premium prices.

Prohibition can be convicted of a lesser offense. It closed hundreds of local breweries for good and left the field to large ones, which made beer for the widest possible audience. Wartime rationing, and decades of consumer testing after it, took the bitterness down by steps too small to notice. Today the style sits between 8 and 18 IBU, where its Czech ancestor has 30 to 45.

On the main count, though, the defendant was half a century from the scene.`,
  },
  {
    id: 'abbey-arithmetic',
    kind: 'style',
    weekStart: '2026-12-07',
    title: 'Abbey arithmetic',
    summary: 'Dubbel, tripel, quadrupel: twice, three times and four times what?',
    styleIds: ['tripel', 'dubbel', 'quadrupel'],
    imageKey: 'tripel',
    body: `Suppose a dubbel is 7 percent alcohol. It follows that a single is 3.5, a tripel 10.5 and a quadrupel 14. Now check your answers against the shelf. A tripel is 7.5 to 9.5 percent. A quadrupel is 8 to 12, so a four can be weaker than a three. The colors are no help: two is brown, three is gold, and four is brown again.

You may be told that the number counts fermentations, or kinds of grain. Some labels encourage the idea, and none of it holds as a rule. The words are ranks, like the Xs once marked on casks. For centuries, brewers across northern Europe called their ordinary beer single and their better one double, meaning only that more malt had gone into it.

The modern meanings come largely from one address. The Trappist abbey of Westmalle, near Antwerp, reworked its brown beer in 1926, and that became the pattern for dubbel: raisins, dark sugar, a dry finish. In 1934 it brought out something stronger. Pale beer was the fashion by then, so the tripel was pale, and everyone who copied the name copied the color.

The quadrupel is younger than the compact disc. La Trappe, a Trappist brewery in the Netherlands, introduced the name in 1991, and drinkers applied it backward to strong dark Belgian ales that had managed for decades without it.

Other abbeys prefer numerals, which look more promising until you read the small print. Rochefort makes a 6, an 8 and a 10, named for an old Belgian measure of the sugar in the wort. They contain 7.5, 9.2 and 11.3 percent.`,
  },
  {
    id: 'le-coq-shipwreck',
    kind: 'style',
    weekStart: '2026-12-14',
    title: 'A delivery for Russia, delayed',
    summary: 'One bottle of imperial stout left London in 1869 and has got as far as Estonia.',
    styleIds: ['imperial-stout', 'baltic-porter'],
    imageKey: 'imperial-stout',
    body: `More than a century after a storm sank the Oliva in 1869, Norwegian divers found the wreck with its cargo still aboard. The bottles were marked A. Le Coq, which sounds like wine.

Albert Le Coq was a merchant in London, and what his firm shipped was stout. It bought the strongest that the city’s breweries made, bottled it under its own name and sent it east, where it had been fashionable since the days of Catherine the Great. This was beer as black as a stovepipe and about as strong as claret, tasting of coffee, prunes and burnt sugar. You will often read that it needed the alcohol to keep from freezing on the way. The duller truth is that the customers liked it strong, and a sea cold enough to freeze the cargo would have stopped the ship first.

Success brought two problems, high Russian tariffs and Russian counterfeits. The company’s answer was to move inside the border. It took over a brewery in Tartu, in what is now Estonia, and from 1912 set about making London stout within the tsar’s own empire. The timing could hardly have been worse. War came in 1914, with sweeping restrictions on alcohol, and revolution three years after that.

The style outlived its market. It was kept going in London for most of the twentieth century, and then American brewers adopted it and found that it took well to bourbon barrels. The Tartu brewery survived too, and is still called A. Le Coq.

It has a museum, and in the museum is one of the bottles from the wreck, still sealed, some thirty miles short of the Russian frontier.`,
  },
  {
    id: 'scotch-ale-in-belgium',
    kind: 'style',
    weekStart: '2026-12-21',
    title: 'Why Belgian Christmas wears tartan',
    summary: 'Edinburgh’s strongest ale crossed the North Sea a century ago and was asked to stay.',
    styleIds: ['wee-heavy', 'quadrupel'],
    imageKey: 'wee-heavy',
    body: `Order a Christmas beer in an old Brussels café this week and it may arrive in a glass with a round belly and a flaring top. It takes a moment to recognize the shape as a thistle. The label is tartan. The beer is dark ruby and tastes like the edge of a fruitcake, and the waiter, who may never have been north of Antwerp, calls it a Scotch.

Edinburgh was famous for such ale in the nineteenth century: very strong, sweet and rich with unfermented malt. At home it came to be sold in little bottles, which is the usual explanation of the name wee heavy. Abroad, it found no better friends than the Belgians. British beer was already smart there before 1914, and after the war it was the drink of the liberators as well. The firm of John Martin, an Englishman who had set up as an importer in Antwerp, dates its Gordon Scotch Ale to 1924. A Christmas edition followed.

Local brewers were not going to leave that trade to foreigners, and by the 1920s they were making Scotch of their own. The brewery in the village of Silly says that it got its recipe from a soldier who stayed on after the armistice. Even Duvel, as pale and as Belgian as beer gets, traces its yeast to Scotland.

The two traditions are still easy to tell apart. Belgium’s own strong dark ales get much of their strength from sugar, and finish spicy and fairly dry. A wee heavy is malt all the way down, with a long taste of toffee. Either is big enough to split between two people after dinner.

The thistle glass, incidentally, is hard to find in Scotland.`,
  },
  {
    id: 'a-bottle-for-next-year',
    kind: 'style',
    weekStart: '2026-12-28',
    title: 'Do not open until next December',
    summary:
      'How to start a beer cellar with two bottles, a strip of tape and the back of a closet.',
    styleIds: ['barley-wine', 'imperial-stout', 'quadrupel'],
    imageKey: 'barley-wine',
    body: `Buy two bottles of the same barley wine. Nearly all beer is at its best on the day it leaves the brewery, but this one, at 8 to 12 percent and dense with malt, has somewhere to go. When the Dorset brewery Eldridge Pope first issued Thomas Hardy’s Ale in 1968, it numbered the bottles and reckoned that they would last 25 years. An imperial stout or a quadrupel will also do. Anything that is sold on the smell of its hops will not.

Share the first bottle this week, in small glasses, and write down what you find. Be specific, because you are writing for someone who will have forgotten. How bitter is it? Does the alcohol prickle? Is the fruit closer to marmalade or to raisins?

Put a strip of tape on the second bottle and date it. Stand it upright somewhere dark, cool and dull, away from the oven and the water heater. The floor of a closet is good. Behind something you dislike moving is better.

Now the work goes on without you. The compounds that make hops bitter break down, so the beer will seem sweeter. The bright, pear-like notes of fermentation fade. The trace of oxygen sealed under the cap, which would make a pale lager taste of cardboard, acts on all that malt to give sherry, figs and toffee. None of this is certain to be an improvement. Some bottles peak at two years and some at ten, and one left too long turns thin and savory, like soy sauce.

In the last week of next year, open it, taste it and make a fresh note before you look at the old one. Then see whether the two of you agree.`,
  },
] as const satisfies readonly WeeklyStory[];

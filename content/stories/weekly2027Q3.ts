import type { WeeklyStory } from '../types';

export const WEEKLY_2027_Q3 = [
  {
    id: 'schaerbeek-cherries',
    kind: 'style',
    weekStart: '2027-07-05',
    title: 'Wanted: small, sour cherries',
    summary: 'The classic fruit for kriek is named after orchards that are now under Brussels.',
    styleIds: ['fruit-lambic', 'gueuze'],
    imageKey: 'fruit-lambic',
    body: `Schaerbeek has trams, Art Nouveau houses and some 130,000 inhabitants. It used to have cherry trees. Its growers took the crop into Brussels by donkey, and the variety that bears its name, small, very dark and mostly stone, was the one that lambic brewers wanted for kriek. Then the city grew over the orchards.

Much kriek today is made with sour cherries from Poland, and is none the worse for it. But the old variety hangs on in back gardens and odd corners of the countryside, and some producers appeal each summer to anyone who has a tree. People turn up with a bucket or two. A bottle that says Schaarbeekse on it may contain the harvest of a whole neighborhood, and is priced accordingly.

The method is hardly a method at all. Whole cherries go into lambic that is already a year or so old, at 200 grams or more to the liter. The wild yeasts wake up and eat the fruit, until after some months there is little left but stones, and those give up a flavor of almond and cinnamon. The beer comes out a deep, clear red, with pink foam.

Since the yeast has had all the sugar, it is not sweet in the least. It tastes like the idea of a cherry with everything comfortable removed, and it surprises people who know only the other sort of kriek, which is made with juice and sweetened. The word to look for is oude, or vieille in French. It means old, and on these labels it is protected by law.

Should you own a sour cherry tree within reach of Brussels, it will be ripe about now, and the blackbirds know it too.`,
  },
  {
    id: 'when-the-hops-go-in',
    kind: 'style',
    weekStart: '2027-07-12',
    title: 'More hops, less bitter',
    summary: 'The difference between a hazy IPA and a clear one is mostly a matter of timing.',
    styleIds: ['hazy-ipa', 'american-ipa'],
    imageKey: 'hazy-ipa',
    body: `Sixty minutes to go. The kettle has come to the boil, and the brewer of a classic American IPA tips in the first hops. Their resin is hardly bitter as it comes; it takes a long boil to rearrange it into something that is. The same hour drives their fragrant oils up the chimney, which is why the street smells so good. Next door, the brewer of a hazy IPA adds a token handful, or goes for coffee.

Ten minutes to go. The first brewer adds more, to get some bitterness and keep some flavor. The second is rinsing a bucket.

Zero. The heat is off, and now the hazy brewer stirs. She lets the wort cool a little, so that it will take up oils without making much bitterness, and puts in more hops at once than her neighbor has used all day.

Day three. Fermentation is at its height, and she opens the tank and adds more still. Some days later she does it again. Nothing is being boiled, so what dissolves is nearly all aroma: mango, peach, passion fruit. The working yeast alters some of those compounds and frees others. Meanwhile tannins from the hops latch on to protein from the oats and wheat in her recipe, forming specks too small to sink. That is the haze. It began as a side effect, which brewers in Vermont in the 2000s declined to filter out.

Day twenty-one. Both beers are canned, at the same strength and perhaps from the very same varieties of hop. His is clear, and tastes like grapefruit peel. Hers looks like the juice, and tastes like it too. Each privately thinks that the other has wasted a lot of good hops.`,
  },
  {
    id: 'rodenbach-foeders',
    kind: 'style',
    weekStart: '2027-07-19',
    title: 'Be your own blender',
    summary: 'Flanders red is old beer cut with young, and the proportions are open to discussion.',
    styleIds: ['flanders-red', 'brown-ale', 'english-porter'],
    imageKey: 'flanders-red',
    body: `At the Rodenbach brewery in Roeselare there are 294 oak vats, standing on end in hall after hall, some of them more than 150 years old. They are called foeders. An unremarkable reddish ale goes into them, and over two years the bacteria and wild yeasts in the wood, with the little air that seeps through it, turn it into something between sour cherries and balsamic vinegar.

Very little is sold that way. The brewery’s regular beer is about one part old to three parts young. Its Grand Cru is two parts old to one part young. Those are two points on a line, and nothing prevents you from visiting the others at the kitchen table.

Get one bottle of the sourest Flanders red you can find and one of a mild, sweetish brown ale to stand in for the young beer. Set out three small glasses and a tablespoon. In the first, put one spoonful of red to three of brown. In the second, two and two. In the third, three and one. Taste from the mild end.

You might expect a smooth slope from sweet to sour, but it seldom goes like that. A small dose of acid does not register as sourness at all; it just makes the brown ale taste brighter and fruitier, as lemon does a soup. Somewhere further along, cherries appear that were not obvious in either bottle. Then the vinegar takes over. Where these things happen differs from one person to the next, so it is worth having someone to disagree with.

If mixing beers feels like vandalism, know that London pubs once drew fresh and aged porter into the same pot to suit each customer. Eugène Rodenbach is said to have picked up the idea in England.`,
  },
  {
    id: 'seven-minute-pils',
    kind: 'style',
    weekStart: '2027-07-26',
    title: 'Does a good pils take seven minutes?',
    summary: 'A German proverb, tested against the stopwatch.',
    styleIds: ['german-pils'],
    imageKey: 'german-pils',
    body: `Every German knows that it does, in the way that everyone knows you should wait an hour before swimming. The saying has soothed generations of customers watching a row of half-filled glasses stand on the drip tray while the person behind the bar does something else.

It describes a real technique. The beer is run straight down the middle of an upright glass, so that it bursts into foam. The foam is left to sink and stiffen. More is poured through it, and after another wait a last shot lifts the head clear of the rim, where it stands like a soufflé. A paper collar goes around the stem to catch the drips. With old taps, which had no way to regulate the flow and delivered mostly froth, there was not much choice about any of this.

German brewers now tend to say that seven minutes is nonsense, and that a pils which has stood so long is merely flat. With modern equipment they suggest two or three. Just as they were winning the argument, American lager enthusiasts discovered the slow pour and began advertising the wait.

Both sides are describing the same effect. A hard pour knocks out gas, so the beer is softer and less prickly. Bitter hop compounds gather in the foam and help to hold it up, so the liquid beneath seems a shade rounder. In a style as lean and sharp as German pils, you may feel that this reveals the honeyed malt, or that it blunts the whole point.

A bottle and a tall glass will let you decide. Pour hard until the foam reaches the top, wait a minute, and repeat twice. That comes to about three minutes. The other four were probably always the bartender’s.`,
  },
  {
    id: 'read-the-bottom-of-the-can',
    kind: 'style',
    weekStart: '2027-08-02',
    title: 'The best review is on the bottom',
    summary: 'Before you read anything else on a can of IPA, turn it over.',
    styleIds: ['american-ipa', 'double-ipa', 'hazy-ipa'],
    imageKey: 'american-ipa',
    body: `Two IPAs are in front of you. One is famous, has crossed an ocean or a continent, and is displayed in a handsome stack near the shop window. The other is from a brewery across town that you have barely heard of, and is in the cooler. Tip them up. The smudged dots on the first say that it was canned in January, and on the second, three weeks ago. Buy the second.

What you pay for in an American IPA is a smell, and the compounds responsible are among the least stable things in beer. Some react with the trace of oxygen in the package. Some are absorbed by its lining. The grapefruit and pine go first, leaving a vague sweetness like stewed tea. Then the malt begins to oxidize toward honey and wet cardboard, and the bitterness loses its clean edge. Nothing has spoiled, exactly, but this is no longer the beer that won the medals.

Warmth speeds all of this up, so a month in a sunny window can do more harm than a season in the cold. As a rough guide, within a month of canning is excellent and within three is fine, if it has been refrigerated. Hazy IPAs are the most fragile, and can actually turn brownish gray.

Be wary of a best-before date with nothing else beside it, since you cannot tell whether the brewer allowed ninety days or a year. Some are admirably blunt. Russian River covers the label of its double IPA, Pliny the Elder, with pleas not to age it.

And if there is a special can at the back of your own refrigerator, waiting for a worthy occasion, have a look underneath it. The occasion may have been in April.`,
  },
  {
    id: 'sugar-makes-it-drier',
    kind: 'style',
    weekStart: '2027-08-09',
    title: 'Add sugar to make it less sweet',
    summary:
      'The ingredient that looks like cheating is how Belgian ales stay light on their feet.',
    styleIds: ['belgian-blond', 'tripel', 'doppelbock', 'dubbel'],
    imageKey: 'belgian-blond',
    body: `People who read labels are sometimes let down by Belgium. There, after the water and the barley malt, on a bottle with an abbey on it, is plain sugar. It suggests a corner being cut, and a sticky drink. It is neither, and the reason takes one paragraph of chemistry.

When malt is mashed, its starch breaks into pieces of assorted sizes. Yeast can eat the small ones. The large ones stay in the beer and make it full and filling. If you want a stronger beer and use more malt, you get more of both, so that strength and heaviness rise together. Sugar, though, is all small pieces. The yeast consumes every bit, and leaves only alcohol and bubbles. Replace a tenth or a fifth of the malt with it and the beer is just as strong, with less left over.

You can feel the result by putting a Belgian blond next to a German doppelbock. Both can be had at about 7 percent. The doppelbock, all malt, coats the mouth like a slice of dark bread with honey. The blond gives a brief impression of sweetness, some pear and a little spice, and then is gone. A tripel takes the same idea further. Belgian brewers prize this lightness above almost everything, and it is the reason their beers so often taste two points weaker than they are. Believe the label over your tongue.

The sugar need not be anything special. For pale beers it is generally the ordinary kind, from beets. The exception is the dark, cooked syrup that goes into a dubbel, which ferments away like the rest but leaves its color behind, along with a taste of raisins that most people credit to the malt.`,
  },
  {
    id: 'black-pale-ale',
    kind: 'style',
    weekStart: '2027-08-16',
    title: 'A black pale ale, not from India',
    summary: 'Four names have been tried for one beer, and the silliest won.',
    styleIds: ['black-ipa', 'american-porter', 'american-ipa'],
    imageKey: 'black-ipa',
    body: `The objection to black IPA is that the P stands for pale. For a few years around 2010, when the beer was briefly everywhere, this was argued over with real heat, and several replacements were put forward.

Cascadian dark ale was the candidate of the Pacific Northwest, which grows the hops and felt that it had popularized the style. This was poorly received in Vermont, where Greg Noonan’s pub in Burlington had brewed such a beer in 1994. British historians added that Victorian brewers had shipped heavily hopped black beer to India by the boatload, and had called it porter.

American-style black ale was the diplomatic solution, adopted by the Brewers Association for its competitions. It offended nobody and told the customer nothing, and hardly anyone was ever heard to order one.

Hoppy porter was the skeptics’ entry, and it deserves an answer. In an American porter the roast is the subject, and you are meant to taste coffee and char. The brewer of a black IPA goes to great lengths to avoid them, using dark malt with the husk removed, or steeping it cold, or scattering it on the mash at the last moment. The aim is a beer that looks like a stout and smells like a pine forest, dry and light in body, with just a shadow of cocoa behind 50 to 90 IBU. When it tastes like a hoppy porter, it has missed.

That leaves black IPA, which is nonsense and which everyone understands at once. The three letters stopped being an abbreviation some time ago and now simply mean hops. English has survived worse. You may be reading this with a plastic glass in your hand.`,
  },
  {
    id: 'foam-and-grease',
    kind: 'style',
    weekStart: '2027-08-23',
    title: 'Who killed the head?',
    summary: 'A fine cap of foam has collapsed in under a minute, and there are three suspects.',
    styleIds: ['german-pils', 'hefeweizen', 'tripel'],
    imageKey: 'pairing-fried',
    body: `The victim was two fingers deep and in good condition when it left the tap. Beer foam is sturdier than the fizz on champagne or cola, because each bubble is wrapped in barley proteins, stitched together by bitter compounds from the hops. On a pils it should last to the bottom of the glass. On a hefeweizen or a tripel it should be hard to get past. This one is a bald patch with a ring around it.

Suspicion falls first on the glass. Look at the inside wall, below the surface. Bubbles cannot get a grip on clean glass, so any that cling there in patches are marking something: a thumbprint, a trace of milk, the film from a dishwasher shared with a frying pan. You can confirm it later by wetting the empty glass and sprinkling salt inside. The salt sticks evenly wherever it is clean. But this glass is spotless.

The second suspect is whoever washed it. Detergent makes a foam of its own but destroys beer’s, and a dish towel can put back whatever the sink took off. We learn, however, that the glass was air-dried, and rinsed with cold water just before the pour.

Which brings us to the basket of fries. Fat works its way into the wall of a bubble and pushes the proteins apart, and it takes very little. The amount on an upper lip is ample. Lip balm does it too. To reconstruct the crime, touch one fry to a fresh head and watch the crater spread.

So it was the person who reported the death, as it so often is. No charges will be brought, since fries and pils are too good together. A napkin before each sip would prevent a recurrence.`,
  },
  {
    id: 'hop-56013',
    kind: 'style',
    weekStart: '2027-08-30',
    title: 'Number 56013',
    summary: 'The hop that defined American pale ale was a failed imitation of a German one.',
    styleIds: ['american-pale-ale', 'american-ipa'],
    imageKey: 'american-pale-ale',
    body: `Its mother was part English Fuggle and part Russian. Its father was some pollen that blew past. The seedling was picked out in 1956 at the Department of Agriculture’s plots in Corvallis, Oregon, for the unexciting virtue of resisting mildew, and was given a number.

Its intended career was that of an understudy. American lager brewers sent to Germany for the delicate Hallertauer Mittelfrüh, and in the laboratory the two looked much alike. By 1967 it had an acre to itself, and still no customers. The brewers were content with the original.

Then disease struck the German fields, prices jumped, and Coors decided to take a chance. The hop was released in 1972 under the name Cascade, and farmers planted it in earnest. At this point people began to notice what the paperwork had not shown. Hallertauer smells of hay and meadow flowers. Cascade smells like someone peeling a grapefruit in a pine wood. In a mild lager it stuck out alarmingly, and the big orders tailed off.

It might have been plowed under, but a few very small customers liked it for precisely the thing that was wrong with it. Anchor, in San Francisco, built Liberty Ale around it in 1975. Five years later Sierra Nevada used it in a pale ale, in quantities that no lager brewer would have contemplated, and that beer became the pattern for thousands. Breeders who had spent their careers discarding anything fruity began selecting for it, and Citra and Mosaic lie down that road.

The harvest is under way in Oregon and Washington this week. Most of the experimental rows there still have only numbers.`,
  },
  {
    id: 'crystal-malt',
    kind: 'style',
    weekStart: '2027-09-06',
    title: 'Candy in a husk',
    summary: 'Bite one grain of crystal malt and you will know amber ale for life.',
    styleIds: ['american-amber-ale', 'english-bitter', 'american-ipa'],
    imageKey: 'american-amber-ale',
    body: `If a brewery tour ever offers you a dish of grain to chew, take the reddish one. Ordinary malt is floury inside and tastes like breakfast cereal. This cracks between the teeth, and the center is a bead of brown glass. It is toffee, and it was made without the kernel ever being opened.

The maltster does it by skipping a step. Sprouted barley is normally dried before it is toasted. For crystal malt it goes into the drum still wet and is stewed, so that the grain’s own enzymes turn its starch to syrup on the spot. Then the heat goes up and the syrup caramelizes. A short roast tastes of honey, a longer one of caramel, and the longest of raisins and burnt sugar. Yeast cannot do much with these flavors, so they come through to the glass.

English brewers took it up in the late nineteenth century, and it is still the touch of toffee in many a bitter. But its great age was the American 1990s. A tenth or so in the recipe turned a beer the color of a new saddle, and showed from across the room that this was no ordinary lager. Every brewpub had an amber ale, with caramel underneath and citrus hops on top, and for a great many people it was the first beer that tasted of anything in particular.

Then fashion turned. IPA brewers concluded that caramel muffled their hops and made the beer seem stale sooner, and they have been getting paler ever since. To call something a crystal malt beer is now faintly insulting.

This leaves amber ale in the position of a good corduroy jacket. It is September, the evenings are cooling off, and you may find that it still fits.`,
  },
  {
    id: 'oktoberfest-changes-color',
    kind: 'style',
    weekStart: '2027-09-13',
    title: 'Oktoberfest has changed color twice',
    summary: 'The amber beer sold under that name abroad is no longer what Munich pours.',
    styleIds: ['marzen', 'munich-helles', 'munich-dunkel', 'vienna-lager'],
    imageKey: 'pairing-sausage',
    body: `An American who has loved Oktoberfest beer for years, and has finally saved up for the trip, is in for a puzzling moment. The band is playing, the sausages have come, and the mug that thumps down on the table is full of something yellow. At home it is always the color of autumn leaves. Has there been a mistake?

The festival has never been loyal to a beer. It began in 1810 as a horse race for a royal wedding, and in its first decades people drank what Munich always drank, which was dark brown lager.

Amber arrived in 1872. As the story goes, a tent keeper named Michael Schottenhamel was facing a shortage after a warm summer, and the Franziskaner brewery offered him a stronger, paler beer that it had made in the Viennese style. He charged extra for it, and it sold out. That Märzen, rich and toasty, ruled the meadow for about a century, long enough for emigrants, soldiers and tourists to carry the idea around the world.

Gold crept in after the Second World War. The breweries, of which only six are admitted, found that customers preferred something less filling, and by about 1990 all of them had switched. Today’s festbier is like a helles with broader shoulders, and at around 6 percent it is stronger than it looks. One of those mugs holds more alcohol than three ordinary American bottles.

Foreign customers would not hear of it. Some Munich breweries still make the amber version, largely to send abroad. So our traveler has crossed the Atlantic in search of the old Bavarian beer, and has probably passed it going the other way.`,
  },
  {
    id: 'best-beer-in-the-world',
    kind: 'style',
    weekStart: '2027-09-20',
    title: 'The misfortune of coming first',
    summary:
      'When their ale was voted best in the world, the monks of Westvleteren did nothing about it.',
    styleIds: ['quadrupel'],
    imageKey: 'quadrupel',
    body: `The lanes around the abbey of Saint Sixtus, in the hop country of West Flanders, are about one tractor wide. In the summer of 2005 they filled with cars. The users of an American website, RateBeer, had ranked the abbey’s strongest ale as the best beer in the world, and the newspapers had picked it up.

Any business school could have told the monks what to do next: raise the price, add a shift, license the name. They took none of these steps. They brew in order to afford being monks, they explained, and they were already brewing enough for that. Output stayed for years at about half a million liters, which the largest breweries can manage before lunch.

What they adjusted was the difficulty. Customers had to reserve by telephone, on a line that was almost permanently busy, give a license plate number, come at an appointed time and promise not to resell. The telephone has since given way to a website, and in 2023 a trickle was sent to Dutch liquor stores to undercut the scalpers. When the abbey needed major building work, the community released a batch of gift packs to shops, raised the money, and stopped.

And the beer? Westvleteren 12 is a quadrupel of about 10 percent, dark brown, tasting of figs, caramel and fresh bread, with a surprisingly dry finish. It is wonderful. So are Rochefort 10 and St. Bernardus Abt 12, the latter made a few miles away by a firm that brewed under license for the abbey until 1992. Both can be bought in an ordinary good shop, and it would be a brave taster who promised to pick the famous one of the three blind.

But nobody has driven across Belgium for those, or been put on hold. It would be interesting to know how many points that is worth.`,
  },
  {
    id: 'washingtons-porter',
    kind: 'style',
    weekStart: '2027-09-27',
    title: 'George Washington shops local',
    summary: 'Thirty years of one customer’s porter orders trace a revolution.',
    styleIds: ['american-porter', 'english-porter'],
    imageKey: 'american-porter',
    body: `Like other Virginia gentlemen, the young Washington sent his tobacco to England and had the proceeds sent back as goods. In 1760 the goods included porter. It was the great industrial product of London, and no one supposed that a colonist could make it.

By the end of that decade he was urging his neighbors to boycott British imports, beer among them, and a gap had opened in the market. It was filled by Robert Hare, the son of a London porter brewer, who landed in Philadelphia in 1773 with £1,500 and excellent timing. The Continental Congress met in the city the next year. John Adams wrote home to Abigail that Hare’s porter was as good as any from London.

Washington became a steady customer. In the summer of 1788 he ordered a gross of Hare’s best, provided that the price had not been driven up by the city’s recent celebrations. The following January, shortly before he became president, he told Lafayette in a letter that his household now used no porter or cheese unless it was made in America. When Hare’s brewery burned in 1790, the presidential response was prompt: regret, and an effort to secure some of the remaining stock.

Lager nearly finished off American porter in the next century, although a couple of Pennsylvania breweries never quite gave it up. The modern kind dates from the 1970s, in California. It is blacker, stronger and hoppier than its English counterpart, with an edge of burnt coffee where the other has toffee and chocolate.

A beer recipe also survives in Washington’s own handwriting, and is sometimes brewed for patriotic occasions. It consists largely of molasses. One understands why he ordered out.`,
  },
] as const satisfies readonly WeeklyStory[];

import type { WeeklyStory } from '../types';

export const WEEKLY_2027_Q1 = [
  {
    id: 'hold-your-nose',
    kind: 'style',
    weekStart: '2027-01-04',
    title: 'The case of the missing banana',
    summary: 'One sip of wheat beer and a pinched nose will show you where flavor really happens.',
    styleIds: ['hefeweizen', 'american-wheat', 'dunkelweizen'],
    imageKey: 'hefeweizen',
    body: `Pour a little hefeweizen, and before you go anywhere near it, pinch your nose shut. Take a sip and move it around. You will find something faintly sweet, faintly tart and fizzy. It could be almost anything. Now swallow, let go, and breathe out through your nose.

Banana. Cloves. A whole bakery, arriving from nowhere.

Your tongue reports only a handful of things: sweet, sour, salty, bitter, savory. The rest of what we call taste is smell, carried up the back of the throat each time we exhale. The brain files it under mouth because that is where the food is. This is why beer judges look so vacant just after swallowing, lips closed, breathing slowly. They are waiting for the second half.

That settles where the banana was hiding, but not how it got in. A Bavarian wheat beer contains wheat, barley, hops, water and yeast, and the culprit is the yeast. As it ferments it gives off isoamyl acetate, the very compound that a banana makes as it ripens. It also converts an acid in the grain into a close cousin of the compound that scents cloves. A brewer can lean toward the fruit or the spice by how the mash and the fermentation are run. Give much the same grain to a neutral yeast and you get American wheat, which tastes of bread and has no banana in it at all.

So when a beer reminds you of something absurd, such as bubble gum or a new pencil, write it down; the two may well have a molecule in common. The nose trick takes one mouthful, and it works with alcohol-free wheat beer, if that is the kind of January you are having. It also works with a jelly bean.`,
  },
  {
    id: 'ale-or-lager',
    kind: 'style',
    weekStart: '2027-01-11',
    title: 'Can a porter be a lager?',
    summary:
      'Some reasonable questions, ahead of Baltic Porter Day on the third Saturday of January.',
    styleIds: ['baltic-porter', 'imperial-stout', 'kolsch'],
    imageKey: 'baltic-porter',
    body: `It is nearly black and 9 percent. How can it be a lager? Because the word has nothing to do with color or strength. It names a kind of yeast and a way of working. Ale yeast ferments warm and fast, and leaves fruity flavors behind. Lager yeast works in the cold, takes its time and leaves very little. Either can be given any recipe you like.

But porter is an English ale? It was. British brewers shipped strong porter to the ports of the Baltic, and local firms began making their own. Then, in the later nineteenth century, the lager revolution swept through the region and breweries were rebuilt around cold cellars. The customers still wanted porter. The sensible course was to keep the dark malt and use the yeast that was now in the building.

Can you taste the difference? Set one beside an imperial stout of similar strength. The stout comes at you with burnt coffee, dark fruit and as much as 90 IBU. The Baltic porter stops at 40, and its long cold rest has planed everything smooth: licorice, molasses, a little plum. It seldom tastes as strong as it is, so read the label and use a small glass.

Does it ever go the other way? Constantly. Kölsch is pale, crisp and taken for a lager by almost everyone, and it is made with ale yeast. And a few Baltic brewers, in Finland and Sweden, ferment their porter warm to this day.

Then what should I say when someone asks whether I prefer ale or lager? Ask what they have.`,
  },
  {
    id: 'the-first-beer-can',
    kind: 'style',
    weekStart: '2027-01-18',
    title: 'Some assembly required',
    summary: 'The beer can went on sale in January 1935, with instructions.',
    styleIds: ['blonde-ale', 'american-lager', 'american-pale-ale'],
    imageKey: 'blonde-ale',
    body: `It was made of steel, it weighed several times what a modern one does, and it had no way in. You needed a separate tool, a steel lever with a pointed beak, to punch a triangular hole in the lid. Early cans carried a diagram.

The American Can Company had spent years on two problems. Beer under pressure burst the seams of an ordinary food tin, and beer touching metal turned cloudy and foul. With a stronger body and a plastic lining, the company was ready, but the big breweries were not. It took a regional firm, Krueger of Newark, New Jersey, to try it. On January 24, 1935, Krueger’s beer and its cream ale, a light, golden relative of today’s blonde ales, went on sale in Richmond, Virginia, far enough from home that a failure would not be talked about.

By the end of the year, dozens of breweries were canning. Cans stacked, needed no deposit and did not have to be hauled back. Aluminum arrived in the late 1950s and the pull tab in the early 1960s. Along the way the can became so firmly attached to cheap lager that when Oskar Blues, a Colorado brewpub, put a hoppy pale ale in one in 2002, it was partly as a joke.

The joke had science on its side. A can admits no light and seals more tightly than a bottle cap, and its lining keeps beer and metal apart. If you are certain that you taste aluminum, consider where your nose is while you drink. It is pressed against the lid, with the aroma shut up underneath. The can still requires one separate tool, and that is a glass.`,
  },
  {
    id: 'oatmeal-stout-accounts',
    kind: 'style',
    weekStart: '2027-01-25',
    title: 'May contain oats',
    summary: 'An audit of Edwardian oatmeal stout turns up some irregularities.',
    styleIds: ['oatmeal-stout', 'hazy-ipa'],
    imageKey: 'oatmeal-stout',
    body: `Breweries keep books. Every batch gets a line, with every sack of grain accounted for, and many of those ledgers have ended up in public archives, where the historian Ron Pattinson has spent years reading them. They do not always agree with the advertising.

Oat stout was a sensation of the 1890s, trading on the wholesome reputation of porridge. Maclay of Alloa, in Scotland, was one of the first to make it and appears to have meant it: as late as the 1960s, malted oats were about a third of its recipe. The firm tried to protect the idea with a patent. Rivals used a different form of oats and a slightly different name, and carried on.

Now to London. In 1910, the oatmeal stout of Barclay Perkins was roughly 3 percent oats. That was generous. Other ledgers in the city show 1 percent or less, and Whitbread got by on under half of one percent. It did not even go to the trouble of a separate brew. The oats went into its regular stout, some of which was then given a different label.

The style dwindled after the Second World War, and one can see why few people noticed. Samuel Smith of Yorkshire brought it back to England around 1980, and modern brewers typically use 5 to 20 percent. That is enough to do something. Oats have little flavor, but they are full of the gummy fiber that makes porridge cling to the spoon, and they give a stout a slippery, silken weight. Makers of hazy IPA buy them by the ton for the same effect.

Pour one today and you are probably getting at least ten times the oats that Whitbread’s customers did.`,
  },
  {
    id: 'what-ibu-measures',
    kind: 'style',
    weekStart: '2027-02-01',
    title: 'The machine has no tongue',
    summary: 'What a bitterness number measures, and how to read it without being misled.',
    styleIds: ['double-ipa', 'barley-wine', 'german-pils', 'irish-stout'],
    imageKey: 'double-ipa',
    body: `To find a beer’s International Bitterness Units, a technician shakes a sample with acid and a solvent, draws off the solvent and shines ultraviolet light through it. The more light is absorbed, the higher the number. One IBU corresponds to roughly a milligram per liter of the bitter compounds that hops release when boiled. At no point does anyone taste anything.

This matters, because the instrument cannot detect sugar and you can. Black coffee and coffee with three sugars contain the same amount of coffee. A barley wine may measure 60 IBU and seem mellow, since it is thick with malt, while a bone-dry German pils at 38 makes you sit up. The number says little about roasted grain, either, which supplies a good part of the bite in an Irish stout.

It is least useful at the top. Around 2010, brewers of double IPA competed to print ever larger figures, up to 1,000 and beyond. Those were calculated from the quantity of hops thrown in. But only so much will dissolve, and when such beers went to a laboratory they generally came back far short of the claim. The style’s usual range is 60 to 100.

The figure becomes helpful when you read it next to the strength, which is a rough guide to how much malt stands in the way. Divide the IBU by the percentage of alcohol. Around 3 or 4, expect a soft, malty beer. Around 6, the hops will be plain to see. At 8 or more, they are in charge. Our barley wine, at 11 percent, scores between 5 and 6. The little pils, at 4.7, gets an 8.`,
  },
  {
    id: 'kolsch-house-rules',
    kind: 'style',
    weekStart: '2027-02-08',
    title: 'How to say no in Cologne',
    summary: 'In a Kölsch house the beer arrives unasked, so the useful skill is stopping it.',
    styleIds: ['kolsch', 'altbier'],
    imageKey: 'kolsch',
    body: `You have found a space at a scrubbed wooden table, between a man dressed as a pirate and a woman dressed as a ladybug, for this is Carnival week. You are looking around for a beer list when a glass lands in front of you. There is no list. The house makes one beer, and by sitting down you have ordered it.

The person who brought it is the Köbes. They are all called that; it is the local form of Jakob. He wears a blue apron, carries a round rack of glasses by a handle in the middle, and is by tradition entitled to be rude to you. He makes a pencil stroke on the edge of your coaster and is gone.

The glass is a plain, thin cylinder holding a fifth of a liter, and Bavarians think it hilarious. There is a reason for it. Kölsch is a fragile thing, pale and dry with a trace of pear, often drawn from a barrel by gravity alone. It has little fizz to spare and would go flat at the bottom of anything larger. The city’s brewers take it seriously enough that in 1986 they signed a convention defining the beer and who may use the name.

As soon as your glass is empty it will be exchanged for a full one, without a word, and this will continue indefinitely. Shaking your head is ambiguous. Asking for an altbier, the drink of Düsseldorf, will get a response, but not the one you want.

What you do is pick up the coaster and lay it on top of the glass. Any Köbes will respect it, after one beer as after three. He counts the strokes, you pay, and a giraffe takes your seat.`,
  },
  {
    id: 'the-ator-suffix',
    kind: 'style',
    weekStart: '2027-02-15',
    title: 'Celebrator, Optimator, Maximator',
    summary: 'Why so many strong Bavarian lagers sound like kitchen appliances.',
    styleIds: ['doppelbock'],
    imageKey: 'doppelbock',
    body: `There is also an Animator and a Triumphator, and abroad you may run into a Troegenator or a Consecrator. If a beer’s name ends in those four letters, it is paying its respects, knowingly or not, to a trademark dispute.

The Paulaner friars, who settled outside Munich in the seventeenth century, lived under a strict rule that kept meat off their table all year. They brewed, and each spring they made a specially rich beer for the feast of their founder, Francis of Paola. It was called the holy father’s beer, Sankt Vater, and in time Salvator, which is Latin for savior. Legend adds that they sent a cask to Rome to ask whether anything so good could be allowed in Lent, that it spoiled on the road, and that the pope, after one sip, commended their self-denial. There is no evidence for this whatever.

The monastery was dissolved and the brewery passed into private hands. Salvator grew so popular that other Munich brewers made their own, under the same name, much as they would have made a bock or a Märzen. Then Germany modernized its trademark law, and in the 1890s the friars’ successors registered the word. Everyone else had a beer to sell and nothing to call it. They kept as much of the name as the lawyers would allow.

So the suffix became a signal, and in Germany a dependable one. It promises a doppelbock: 7 to 10 percent, usually deep brown, tasting of toast, toffee and dark bread, with barely enough hops to notice. Munich taps it during Lent, at a festival where politicians sit in the front rows and are insulted from the stage.`,
  },
  {
    id: 'milk-stout-churn',
    kind: 'style',
    weekStart: '2027-02-22',
    title: 'The sugar that yeast won’t eat',
    summary: 'Sweetening a beer is harder than it sounds, and the solution came from a dairy.',
    styleIds: ['milk-stout', 'irish-stout'],
    imageKey: 'milk-stout',
    body: `Here is a puzzle from the brewhouse. Your customers want a sweeter stout, so you stir in a sack of sugar. The yeast eats it, and you have a stronger, drier stout. You try adding it at the last moment, as the beer is bottled. The yeast eats it there, and the bottles explode. What do you do?

You need a sugar that people can taste and yeast cannot digest, and cheesemakers have it going spare. Lactose, left behind in whey, is two simple sugars joined by a bond that brewer’s yeast has no enzyme to break. It passes through fermentation untouched. It is only mildly sweet, a fraction as much as table sugar, so what it mostly adds is roundness. Against the roast of a stout, the effect is that of cream in coffee.

Mackeson, a brewery at Hythe on the Kent coast, put the idea on sale around 1909, with a milk churn for an emblem, and licensed it to others. Milk stout became a fixture of the British pub. In the years of rationing the name was felt to promise more dairy than it delivered, and the word milk came off the labels. Mackeson kept the churn.

By the 1960s it was thought of as a drink for elderly women in hairnets, and it might have ended with them had American brewers not taken it up. They have since put lactose into stouts that imitate cake and IPAs that imitate milkshakes.

One practical point follows. There is no actual milk in the glass, but lactose is a dairy product all the same. Anyone who avoids it should be wary of the words milk, sweet and pastry on a can, and check the ingredients even without them.`,
  },
  {
    id: 'march-beer',
    kind: 'style',
    weekStart: '2027-03-01',
    title: 'A brewer’s list for March',
    summary: 'What had to be done this month in old Bavaria if there was to be any beer in August.',
    styleIds: ['marzen', 'munich-dunkel'],
    imageKey: 'marzen',
    body: `First, count the days. Under a rule dating from 1553, the kettles must go cold on St George’s Day, in late April, and may not be lit again until Michaelmas, at the end of September. Beer made in warm weather goes sour, brewhouses catch fire, and the duke has had enough of both. Whatever the town is going to drink for five months has to be brewed now.

Second, be generous. Winter beer is gone in a few weeks and can be thin. This has to last, so it gets more malt and more hops, both of which help it keep. It will be known by the month of its making, März, as Märzenbier.

Third, see to the cellar. It should be deep, dug into a hillside or a gravel bank at the edge of town. If you are brewing in the nineteenth century, you will have had men out on the ponds since January with saws, and the vaults will be packed with ice. Roll the casks in, shut the doors and open them as seldom as you can. The German for storing something is lagern, a verb with a future.

Fourth, wait. Nothing seems to be happening, but the yeast is slowly clearing up its own rough by-products and sinking out of sight. The casks at the very back, which will not be reached until the harvest is in, will be the smoothest of the year.

The ban was lifted in the nineteenth century, and refrigeration soon made the whole list unnecessary. Märzen, now an amber, toasty lager of about 6 percent, can be brewed on any day at all. Shops still put it out in September.`,
  },
  {
    id: 'trappist-hexagon',
    kind: 'style',
    weekStart: '2027-03-08',
    title: 'A shortage of monks',
    summary: 'The small hexagon on a Trappist label certifies something that is getting scarce.',
    styleIds: ['dubbel', 'tripel', 'belgian-blond'],
    imageKey: 'dubbel',
    body: `In January 2021, it emerged that the beer of Achel, in the northeast of Belgium, had lost the right to its logo. The recipe was the same. So were the kettles and the building. But the last two monks had moved to another abbey, and monks are the one required ingredient.

The logo is a hexagon with the words Authentic Trappist Product, and it appears on cheese and candles as well as beer. It makes three promises. The thing was made at or right beside an abbey. The work was supervised by the community, though lay staff may do most of it. And the income goes to support the monastery, with the surplus given to good works. About flavor it says nothing. Trappist breweries make dark, raisiny dubbels and golden tripels, but also Orval, which resembles neither.

The order has been defending its name in court since the 1960s, because a monk on a label sells a great deal of beer. Everyone else must settle for the term abbey beer, which can mean a license from a living community, the name of a picturesque ruin, or a drawing of a stained-glass window. Leffe belongs to the largest brewing company in the world. Plenty of abbey beers are excellent, and nothing in the glass will tell you who said prayers that morning.

For a while the Trappist list was growing, with new breweries in Austria, Italy, England and the United States. Then it turned. The American one, in Massachusetts, could not be made to pay and closed in 2022. The next year the Austrian abbey announced that its last four monks would leave. Recruits are harder to find than customers. The job starts well before dawn, and it is for life.`,
  },
  {
    id: 'irish-red-via-lille',
    kind: 'style',
    weekStart: '2027-03-15',
    title: 'Irish red, by way of Lille',
    summary:
      'Ireland’s other famous beer owes its name to one brewery in France and another in Colorado.',
    styleIds: ['irish-red-ale', 'english-bitter'],
    imageKey: 'irish-red-ale',
    body: `The telephone call came from the French embassy in Dublin. It was 1974, and Pelforth, a brewery near Lille, was in the market for somebody else’s heritage. Could G. H. Lett and Company of Enniscorthy, County Wexford, spare some?

Lett’s had not brewed since 1956. It had kept its license and its old records, however, and it had once sold something called Ruby Ale. It also had, in Bill Lett, a proprietor with a magnificent red beard. The French came, read the books and launched George Killian’s Bière Rousse, with Lett himself in the advertisements. Rousse is the word for a redhead.

In 1981 Coors began making a version for the United States. Killian’s Irish Red became one of the best-selling specialty beers in the country, undisturbed by the fact that it was soon being brewed as a lager. Brewpubs made their own Irish reds to meet the demand. Competitions needed a category to put them in, and the category needed a description, and so a style came to exist.

All this was news in Ireland. The country did have a reddish, easygoing beer, of which Smithwick’s of Kilkenny was the best known: a relative of English bitter with fewer hops, a little toffee and a dry touch of roast at the end. But people called it ale, or just asked for it by name. The historian Martyn Cornell, who traced the story, regarded the style as an outright invention.

If so, it has since come true. Small breweries have opened all over Ireland, and many of them make an Irish red and call it that.`,
  },
  {
    id: 'lager-yeast-missing-parent',
    kind: 'style',
    weekStart: '2027-03-22',
    title: 'Lager’s missing parent',
    summary: 'The search for half of a Bavarian yeast led to a forest in Patagonia.',
    styleIds: ['munich-dunkel', 'munich-helles'],
    imageKey: 'munich-dunkel',
    body: `Geneticists had known since the 1980s that lager yeast is a hybrid. One parent was plainly the ordinary yeast of ale and bread. The other had contributed the family’s great talent, the ability to work in the cold, and it matched nothing that had ever been found in the wild. Collections were combed. European woods were swabbed. Nothing fit.

In 2011 a team including the Argentine microbiologist Diego Libkind announced a match of better than 99 percent. It was living on southern beech trees in Patagonia, in sugary orange growths that drop off and ferment on the forest floor. They named it Saccharomyces eubayanus.

This solved one mystery by creating a worse one. Bavarians were fermenting beer in cold cellars in the 1400s, before any ship had returned from South America. Had the yeast crossed later, on timber or a fruit fly? Or had it been nearer home all along, and overlooked? Once people knew what to look for, it turned up in North America, in New Zealand and on the Tibetan plateau, whose strains proved closer still. Europe stayed blank until 2022, when researchers at University College Dublin reported that students had dug it out of the soil on their own campus.

Where the two parents met is still argued over. One recent proposal puts it in Munich’s court brewery in the early 1600s. Wherever it was, the offspring’s first job would have been brown beer, since there was no other kind of lager for two centuries more. Its nearest living equivalent is Munich dunkel, all bread crust and cocoa, with no fruitiness to get in the way.

That clean background is the mark of the hybrid, which now ferments about nine in ten of the world’s beers.`,
  },
  {
    id: 'jenlain-champagne-bottle',
    kind: 'style',
    weekStart: '2027-03-29',
    title: 'Dressed in secondhand glass',
    summary: 'A French farm beer was saved by other people’s empties.',
    styleIds: ['biere-de-garde'],
    imageKey: 'biere-de-garde',
    body: `For its first forty-six years, the best-known ale in northern France did not have a name. Félix Duyck began making it in 1922, on a farm in the village of Jenlain, near Valenciennes. It was amber, it was kept a while in barrels before it was sold, and the neighbors called it vieille bière, old beer.

After the Second World War, new glass was hard to come by. Around 1950 Duyck and his son Robert began using recycled champagne bottles, which were sturdy and already made. The beer inside was the same, but it no longer looked it. A bottle of that size is put in the middle of the table and shared. It has shoulders. With a cork and a wire cage on top, it implies an occasion.

Over the next decades, pale lager closed one northern brewery after another. But a bar in Lille took on the Duycks’ beer, and the city’s students adopted it. It was local, it was rustic, it was the opposite of what the big companies were advertising, and it looked splendid at a party. In 1968 the family finally gave it a name, borrowing that of the village. By the end of the 1970s Jenlain was a cult.

Other survivors took note, and brought out strong, malty beers in tall corked bottles. What we now call bière de garde, beer for keeping, is largely that group: 6 to 8.5 percent, smooth, with toast and caramel and a dry finish. Their farmhouse ancestors were far weaker and came out of a cask.

Open one as you would champagne, with a thumb over the cork, pointing away from the guests.`,
  },
] as const satisfies readonly WeeklyStory[];

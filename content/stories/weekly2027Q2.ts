import type { WeeklyStory } from '../types';

export const WEEKLY_2027_Q2 = [
  {
    id: 'in-praise-of-four-percent',
    kind: 'style',
    weekStart: '2027-04-05',
    title: 'Five stars for four percent',
    summary: 'Ratings favor strong beer, and the reason is a flaw in how we taste.',
    styleIds: ['session-ipa', 'english-bitter', 'dark-mild', 'imperial-stout'],
    imageKey: 'session-ipa',
    body: `Consult any crowd-sourced list of the world’s best beers and you will find a wall of imperial stouts and double IPAs. You may scroll a long way before meeting anything under 5 percent. Either weak beer is never great, or something is wrong with the ballot.

It is the ballot. Much rating is done on a small sample, in a row of other small samples, and in those conditions the loudest wins. Soft drink makers learned long ago that the sweeter cola tends to take the sip test, whatever people prefer by the can. A beer designed to be good company for the length of a conversation has hardly cleared its throat in two ounces.

Consider, too, the degree of difficulty. Alcohol gives body and a hint of sweetness, and it helps to hold the aroma of hops. Take it away from an IPA and you are apt to get bitter tea. The brewer of a session IPA, working between 3.7 and 5 percent, has to fake the missing weight with oats or with a mash that leaves more sugar unfermented, and must add the hops late so that they perfume without scouring. English brewers have been pulling off a similar trick with bitter and mild for a century, to very little applause.

So here is a proposal for your own notes. Score a beer on how well it does what it set out to do. Ask whether the last mouthful was as interesting as the first, and whether you would change anything. If the answers are yes and no, it has earned full marks, even if it contains a third of the alcohol of the stout above it. Dog shows manage this. The dachshund is not marked down for failing to be a wolfhound.`,
  },
  {
    id: 'ipa-voyage-marked',
    kind: 'style',
    weekStart: '2027-04-12',
    title: 'The IPA story, with corrections',
    summary: 'The tale that everyone tells about India pale ale, graded one sentence at a time.',
    styleIds: ['english-ipa', 'english-porter'],
    imageKey: 'english-ipa',
    body: `“Beer could not survive the voyage to India.” False. The trip took four to six months and crossed the equator twice, and some casks did spoil, but beer was arriving in drinkable condition throughout the eighteenth century. Much of it was porter, which the ordinary soldiers preferred. Pale ale was for officers and officials.

“So a London brewer named George Hodgson invented a new one.” There is no sign that he invented anything. His brewery at Bow was a short way upriver from the East India Company’s moorings, and he gave the ships’ captains long credit. They bought the pale ale he had. It happened to mature beautifully at sea, and his family held the trade until they grew greedy, at which point, in the 1820s, the brewers of Burton were encouraged to compete. The name India pale ale does not appear in print until decades after he started.

“He made it extra strong.” Not by the standards of the day. At 6 or 7 percent it was unremarkable, and plenty of ales that never left England were stronger. What set it apart was dryness. It was fermented so thoroughly that little remained for anything else to feed on.

“And he loaded it with hops as a preservative.” True, or true of the trade in general. Brewers knew by the 1760s that beer for hot climates needed more hops, and they used quantities that would impress a Californian. After many months in a cask, though, the fresh aroma was long gone. A modern English IPA, earthy and biscuity, is closer to it than any tropical American one.

“Then a shipwreck scattered casks on the English coast, and the public got a taste for it.” There was such a wreck, in 1839, but by then the beer was already being advertised at home. One out of five.`,
  },
  {
    id: 'purity-law-loophole',
    kind: 'style',
    weekStart: '2027-04-19',
    title: 'Barley only, except for the duke',
    summary:
      'Bavaria’s purity law left out wheat, and the ruling family made a fortune from the gap.',
    styleIds: ['dunkelweizen', 'hefeweizen'],
    imageKey: 'dunkelweizen',
    body: `Turn a bottle of Bavarian wheat beer around and it will very likely tell you that it was brewed according to the purity law of 1516. The law, whose anniversary falls on April 23, says that beer shall be made from barley, hops and water. You may want to read that list again.

Most of the decree is about prices. The famous sentence on ingredients is usually explained as a way of keeping dubious herbs out of the kettle and saving wheat for the bakers. But people liked wheat beer, and a thing that is both popular and forbidden is worth money to whoever can grant exceptions. In 1548 the duke granted one to the Degenbergs, a noble family near the Bohemian border.

In 1602 the last Degenberg died without an heir, and the privilege came home to Duke Maximilian I, who had inherited a state deep in debt. He did not repeal the ban or let the exception lapse. He opened wheat breweries of his own across Bavaria and saw to it that innkeepers stocked the product. It became one of the treasury’s largest sources of income, and helped to pay for his part in the Thirty Years’ War. His descendants kept the monopoly for nearly two centuries, and let go only when the beer had gone out of fashion.

It was called white beer, to distinguish it from brown, but malt was darker then. For an idea of it, try a dunkelweizen, which has the banana and clove of the pale kind over a layer of caramel and crust.

Modern German law permits wheat in top-fermented beer, so the label is in no legal danger. As for the stirring name Reinheitsgebot, it is a twentieth-century addition, and younger than the airplane.`,
  },
  {
    id: 'newcastle-crosses-the-river',
    kind: 'style',
    weekStart: '2027-04-26',
    title: 'The ale that fenced itself in',
    summary: 'Newcastle Brown won legal protection for its birthplace, and then wanted to move.',
    styleIds: ['brown-ale'],
    imageKey: 'brown-ale',
    body: `Parma has its ham and Roquefort its cheese, and for about a decade, in the eyes of European law, Newcastle upon Tyne had its brown ale. The brewery applied for the honor itself. In the 1990s it obtained a protected geographical indication, on the basis that the beer was bound up with the city and had to be made there.

It had a fair claim to be a local monument. Launched in 1927, Newcastle Brown was a bottled beer for shipyard and coalfield, with a blue star on the label and the Tyne Bridge inside the star. It defined a style, too: reddish brown, nutty and lightly caramel, drier and stronger than the sweet brown ales of London. It was known as Dog, supposedly from the custom of announcing that one was going out to walk it.

In 2004 the owners decided to close the city-center brewery and move production to Gateshead. Gateshead is directly across the river. You can see it from Newcastle, and walk there in five minutes. It is not, however, Newcastle, and the company was now about to infringe a protection of which it was the only beneficiary.

There was nothing for it but to write to Brussels again and ask to have the honor taken away. The request was published in the Official Journal of the European Union, with six months allowed for objections, and in 2007 the registration was canceled.

Once loose, the beer kept going. In 2010 it moved to Tadcaster, in Yorkshire, which on Tyneside was considered a good deal worse than Gateshead. Bottles for export have since been filled in the Netherlands, and Americans have been given a different recipe altogether, brewed in the United States. The blue star stayed on the label.`,
  },
  {
    id: 'vienna-in-mexico',
    kind: 'style',
    weekStart: '2027-05-03',
    title: 'The emperor’s new beer',
    summary:
      'A Habsburg is credited with bringing Vienna lager to Mexico, but he hardly had the time.',
    styleIds: ['vienna-lager', 'international-pale-lager', 'munich-dunkel'],
    imageKey: 'vienna-lager',
    body: `Two facts sit so close together that it seems a pity not to join them. Mexico is known for amber lagers in the Viennese manner. And Mexico once had an emperor from Vienna: Maximilian, younger brother of Franz Joseph, installed in 1864 by the same French invasion that had been checked at Puebla on the fifth of May two years before. Surely he brought a brewer.

So runs the legend. But think about what the man would have needed. Lager has to ferment cold and rest cold for weeks, which in the 1860s meant ice by the hundreds of tons. Mexico had no refrigerating machines in its breweries and scarcely any railroad. It also had a war on. Maximilian reigned for three years, never controlled the whole country, and was shot at Querétaro in June 1867.

Lager took hold some twenty years later, for unromantic reasons. Rail lines from the United States brought in machinery and malt, and brewers trained in the German tradition set up in Toluca, Monterrey and Orizaba. They made what any trained brewer of the time would have made, in Milwaukee or in Buenos Aires: a pale beer after Pilsen, a dark one after Munich and an amber one after Vienna.

Elsewhere the amber one was gradually dropped. In Mexico it stayed in the range, growing lighter and sweeter over the years, and was still there when beer writers came looking for survivors in the 1970s.

A good Vienna lager tastes of toast without much sweetness, and finishes clean. It is better with carnitas than anything that needs a lime in its neck.`,
  },
  {
    id: 'chestnut-trees',
    kind: 'style',
    weekStart: '2027-05-10',
    title: 'The tree is part of the refrigerator',
    summary:
      'Everything in a Munich beer garden was put there for the sake of the cellar underneath.',
    styleIds: ['munich-helles', 'munich-dunkel'],
    imageKey: 'munich-helles',
    body: `The horse chestnuts are in flower in Munich about now, and beneath them several thousand people are unpacking their own dinners on the premises of a restaurant. The management has no objection.

Both the trees and the picnics go back to a storage problem. The city’s brewers kept their summer beer in cellars dug into the gravel terraces along the Isar, and the groundwater limited how deep they could go. To keep the sun off, they spread more gravel on top and planted shade. The horse chestnut was ideal. It grows fast, its leaves are the size of dinner plates, and its roots spread sideways and leave the vaults alone.

So there was a cool, shady grove with cold beer directly below it. Customers who had walked out with a jug to fill saw no reason to carry it home. Benches appeared, then food, and then the innkeepers in town, whose rooms were empty all summer, complained to the king. In 1812 Max I Joseph split the difference. The brewers could go on serving beer above their cellars, but no food except bread.

People brought their own, and although the gardens have long since been allowed kitchens, the right has stuck. At the bare tables, as opposed to those with service, you may spread a cloth and lay out radishes, cheese and cold meatballs, provided that you buy your drink.

That drink was dark until the 1890s, when Munich’s brewers reluctantly answered pilsner with helles, a golden lager that tastes of fresh bread and keeps its hops well back. It comes by the liter. Half and half with lemon soda is a respectable order. Either way, check it for blossoms.`,
  },
  {
    id: 'two-wooden-pegs',
    kind: 'style',
    weekStart: '2027-05-17',
    title: 'Six days under a pub',
    summary:
      'Cask bitter leaves the brewery unfinished, and the rest is done with a mallet and two pegs.',
    styleIds: ['english-bitter', 'dark-mild'],
    imageKey: 'english-bitter',
    body: `Monday. The cask comes down through a hatch in the sidewalk: 72 pints of bitter, unfiltered, unpasteurized and still gently fermenting. It is heaved onto a rack, wedged on its side and from now on must not be nudged. The yeast begins to settle into its belly.

Tuesday. Whoever keeps the cellar knocks a hole in the bung on top, standing well to one side, and pushes in a soft, porous peg called a spile. Foam creeps out through it as the extra gas escapes. When that stops, the soft peg is swapped for a hard one, to hold in what remains. This is the whole art. Too soon and the beer will be froth; too late and it will be as flat as its critics say. It should have a fine, low prickle.

Wednesday. The tap goes in with one blow of a mallet. A sample is drawn, held up to the bulb and sniffed. Nearly. On Thursday it is as bright as a new penny, and the line is connected to the hand pump upstairs, which is simply a pump. No gas pushes the beer along.

Friday. This is the day to come. At around 4 percent, bitter has only quiet things to say, biscuit and orange peel and a hedge-like taste of hops, and with so little fizz in the way you can hear all of them. But every pint pulled has drawn a pint of cellar air into the cask.

Saturday. It is softer now, and by the start of next week it would be turning to vinegar. A good pub will have sold it or poured it away by then. This is why the knowing customer, faced with one quiet bar offering ten cask ales and another offering two, picks the second.`,
  },
  {
    id: 'saison-yeast-strike',
    kind: 'style',
    weekStart: '2027-05-24',
    title: 'A reference for a difficult employee',
    summary:
      'Saison yeast is slow, demanding and prone to walk off the job, and we recommend it warmly.',
    styleIds: ['saison', 'biere-de-garde'],
    imageKey: 'saison',
    body: `To whom it may concern. You have asked about the yeast associated with the Dupont brewery at Tourpes, in the Belgian province of Hainaut, whose saison is the model for most others. Its background is agricultural. It is said to have spent its early career making beer for harvest workers, though the paperwork from that period is thin.

We should be frank about its habits. Most brewing yeasts are kept cool, because heat makes them produce harsh, solvent flavors. This one insists on conditions that would ruin any other beer in the building, and sulks if it does not get them. It also has a record of stopping halfway. It will work furiously for three days and then do nothing visible for two weeks, with the job plainly unfinished. Homebrewers have been known to wrap it in blankets. Pleading has no effect.

If left alone, however, it returns, and then it is more thorough than any colleague. As brewers measure it, an ordinary ale yeast gets through about three-quarters of the malt sugars and leaves the rest as body and sweetness. This one takes nine-tenths or more. The resulting beer is so dry that it seems to evaporate from the tongue, and it reaches 6.5 percent on a quite modest amount of grain.

It is also creative. Given nothing but pale malt and hops, it produces black pepper, lemon peel and something like a hayloft, so convincingly that customers ask which spices were used. Some employers do add spices. In our experience it does better work unassisted.

It would not suit a position in bière de garde, where the malt is expected to do the talking. For anything else, hire it, and give it its own hoses.`,
  },
  {
    id: 'milkman-of-hoegaarden',
    kind: 'style',
    weekStart: '2027-05-31',
    title: 'The milkman of Hoegaarden',
    summary:
      'Pierre Celis built two breweries for the same beer, an ocean apart, and lost them both.',
    styleIds: ['witbier'],
    imageKey: 'witbier',
    body: `As a young man, Pierre Celis used to help out at the brewery near his family’s farm. It belonged to Louis Tomsin, and it made what Hoegaarden had made for centuries: a cloudy, pale beer of barley and raw wheat, seasoned with coriander and bitter orange peel. The village had once had dozens of such breweries. Tomsin’s was the last, and when it closed in the 1950s, Hoegaarden’s white beer went with it.

Celis delivered milk for another decade and listened to people say how much they missed it. In 1966, aged forty, with some secondhand equipment and what he could remember, he went into business. He had expected to sell to the nostalgic. It was the young who came, and by the 1980s he was exporting.

In 1985 the brewery burned. He lacked the insurance to rebuild, and the money came from the makers of Stella Artois, who within a few years owned all of it. Celis was 65, an age at which he might have taken the hint.

He started again in Austin, Texas. The water was hard, like the water at home, and he liked to say that Texans spoke slowly enough for him to follow. Celis White appeared in 1992 and was such a success that he could not keep up, so he took on a large partner, Miller. Miller ended up with the whole brewery and closed it about the turn of the century.

He died in Belgium in 2011. By then witbier was being made from Maine to Japan, and one American version, served with a slice of orange, was in bars all over the United States. Six years later his daughter Christine opened a brewery in Austin, having bought back the right to use her own surname.`,
  },
  {
    id: 'skunk-in-the-sun',
    kind: 'style',
    weekStart: '2027-06-07',
    title: 'Ruin a beer in ten minutes',
    summary: 'All it takes is a sunny step, and you will recognize the result at once.',
    styleIds: ['international-pale-lager', 'german-pils'],
    imageKey: 'international-pale-lager',
    body: `Divide a can of pale lager between two clear glasses. It must be a can, so that you start with beer that has never seen daylight. Shut one glass in a cupboard and stand the other outside in full sun. After ten minutes, bring them together and smell the one from the cupboard first.

It will smell of grain, and faintly of flowers. The other will smell of skunk, or, if you live in a country without skunks, of a certain kind of imported lager in a green bottle.

The comparison with the animal is exact enough to satisfy a chemist. Blue and ultraviolet light, with help from a pigment naturally present in beer, snaps a piece off the molecules that make hops bitter. The fragment picks up sulfur and becomes a thiol closely related to those in a skunk’s spray. People can detect it at a few parts per trillion. Warmth has nothing to do with it; a beer left in a hot car goes stale, which is a different misfortune.

Brown glass blocks most of the harmful light. Green blocks much less, and clear almost none, and the lamps in a shop cooler will do slowly what the sun does quickly. Brewers know this perfectly well. Some who use clear bottles brew with a modified hop extract that cannot break in that place. Others have found that their customers grew up with the smell, and regard it as the taste of abroad.

Now that you have met it, you will find it everywhere, including halfway down your own glass at a picnic table. Take bottles from a closed carton or the back of the shelf. Outdoors, keep the beer in your shadow.`,
  },
  {
    id: 'red-or-green',
    kind: 'style',
    weekStart: '2027-06-14',
    title: 'Red or green?',
    summary: 'A Berlin waiter offers two answers, and there is a third.',
    styleIds: ['berliner-weisse'],
    imageKey: 'berliner-weisse',
    body: `Red is raspberry. It comes in a glass like a goldfish bowl on a stem, often with a straw, and it tastes like a melted ice pop with a sour streak down the middle. On a hot afternoon beside the Spree there are worse things.

Green is woodruff, a forest herb that smells of new-mown hay and vanilla, and which Germans know from childhood as the flavor of green jelly. The syrup is the color of a traffic light. Visitors order it for the photograph, and do not always finish it.

The third answer is ohne, without, and for a long time it would have earned you a doubtful look. Under the syrup is Berliner Weisse, a wheat beer of about 3 percent, soured by the same sort of bacteria that make yogurt, with almost no hops at all. In the nineteenth century it was the city’s everyday drink, made by dozens of breweries. Napoleon’s soldiers are supposed to have called it the champagne of the north, a compliment that has been claimed for several beers. It matured in the bottle with a wild yeast, Brettanomyces, which gave it a scent of apples and flowers, and those who wanted something in it took caraway schnapps.

Lager wore it down, until by the early 2000s a single industrial brand remained, simplified and sharp, made on the assumption that sugar would be added. Then a few small Berlin brewers went back to the old method. Some of them coaxed living yeast out of bottles that had lain forgotten for decades.

So look at who made it before you reply. If it is one of theirs, have it plain: lemon, sourdough and a fine dry sparkle. Otherwise, green.`,
  },
  {
    id: 'widmer-third-beer',
    kind: 'style',
    weekStart: '2027-06-21',
    title: 'Three beers from two recipes',
    summary:
      'American wheat beer got its cloudy look because a Portland brewery had run out of tanks.',
    styleIds: ['american-wheat', 'hefeweizen'],
    imageKey: 'american-wheat',
    body: `A good customer can be a terrible problem. In the mid-1980s, Kurt and Rob Widmer had a very small brewery in Portland, Oregon, and two products, an altbier and a filtered wheat beer. The Dublin Pub sold both and wanted a third. The brothers did not want to say no, and had no tank to put a third beer in.

They did know that in Germany wheat beer was sold two ways, clear and cloudy. So they filled some kegs with the one they already made, skipped the filter, and called it Hefeweizen, yeast wheat. They were uneasy about it. Americans had been taught for a century that good beer was brilliantly clear, and this looked like something had gone wrong with the plumbing. At first, each glass had to be served with a few words of reassurance.

It turned out that a tall, glowing, opaque glass with a lemon wedge on the rim is its own advertisement. People pointed at it across the room. The stopgap became the brewery’s flagship, and was copied all over the West.

It also started a confusion that has never been cleared up. A Bavarian hefeweizen gets its banana and clove from a particular yeast. The Widmers used their regular one, and American hops, so theirs tasted of bread dough and a little citrus. It was a new style under an old name. Judges now call it American wheat, but many labels do not, and if it matters to you, ask the server whether it is the banana kind.

As for the lemon, purists object that it flattens the foam and covers the malt. They are correct, and it is very nice in June.`,
  },
  {
    id: 'gose-obituaries',
    kind: 'style',
    weekStart: '2027-06-28',
    title: 'Gose: an obituary, withdrawn',
    summary: 'Leipzig’s salty wheat beer has died twice, and neither time did it take.',
    styleIds: ['gose', 'berliner-weisse'],
    imageKey: 'gose',
    body: `Gose, a sour wheat beer seasoned with salt and coriander, died in Leipzig in 1966 after a long decline. It was several hundred years old.

Born in Goslar, a mining town in the Harz mountains, and named for the stream there, it moved to the Leipzig area in the eighteenth century and became a great favorite with students. At its height, around 1900, it had taverns of its own all over the city. It was delivered still fermenting and put into flat-bellied bottles with very long necks, which needed no cork because the rising yeast formed a plug. Friends remember it as sharp, lemony and an acquired taste. It was pronounced in two syllables, GO-zuh, and was no relation to gueuze.

It had died once before, in 1945, when its main brewery was seized and shut. On that occasion it was revived after four years by a small Leipzig firm, but East Germany’s planners had little use for an eccentric local beer, and when the last brewer died there was no one to carry on. It is survived by a cousin, Berliner Weisse.

Correction: we have been informed that in the 1980s a Leipzig publican, Lothar Goldhahn, restored one of the old gose taverns, felt that it ought to have gose, and managed to get some brewed. The tavern is called Ohne Bedenken, meaning without misgivings, supposedly a waiter’s reply to people who asked if the stuff was safe to drink.

Further correction: the deceased has since been seen in the United States, Brazil and Australia, frequently in the company of lime, guava or watermelon. Readers wishing to identify it should look for a plain one, in which the salt is barely a suspicion. We regret the error.`,
  },
] as const satisfies readonly WeeklyStory[];

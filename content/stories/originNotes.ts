import type { OriginNote } from '../types';

export const ORIGIN_NOTES = [
  {
    id: 'origin-belgium',
    kind: 'origin',
    origin: 'Belgium',
    title: 'Belgium finishes it in the bottle',
    summary: 'The thick glass, the towering foam and the sediment all have the same cause.',
    styleIds: ['tripel', 'dubbel', 'saison', 'witbier', 'gueuze', 'flanders-red'],
    imageKey: 'dubbel',
    body: `Pick up an empty Belgian bottle and feel the weight. It is built to hold pressure. Many of the country’s ales leave the tank nearly flat and are bottled with a little sugar and fresh yeast, then stacked in a warm room for a couple of weeks to ferment again under the cap.

Much follows from that. The beer can carry far more gas than an ordinary lager, which makes a strong tripel feel light and a saison almost prickly. The gas raises a huge head, so the glasses are wide and are meant to look a third empty of liquid. And the rising bubbles carry up the pear, pepper and clove that Belgian yeasts are chosen for.

It also leaves a thin layer of sediment. A café waiter will pour in one slow movement, stop with a finger’s depth to go, and set the bottle beside the glass with its label facing you. What remains is cloudy, bready and a little bitter. Some people leave it, some tip it in, and some have it separately at the end. Each group is sure about this.`,
  },
  {
    id: 'origin-germany',
    kind: 'origin',
    origin: 'Germany',
    title: 'Germany by slow train',
    summary: 'Ask for a beer at each stop from the coast to the Alps and see what comes.',
    styleIds: ['german-pils', 'altbier', 'kolsch', 'rauchbier', 'munich-helles', 'hefeweizen'],
    imageKey: 'munich-helles',
    body: `Start on the North Sea coast, where a request for a beer brings pils, as pale and bitter as it gets anywhere in the country. A few hours south, in Düsseldorf, the same words produce a short glass of copper-colored altbier. Stay on the train for another half hour and you are in Cologne, where it is golden Kölsch and the last stop is best not mentioned.

Change for Franconia, in the north of Bavaria. Here there are villages of a few hundred people with a brewery of their own, and the beer is likely to be an unfiltered amber lager in a stoneware mug. In Bamberg it may be smoked.

By Munich the bitterness has ebbed away and the glass has grown. The default is helles, soft and bready, with a tall wheat beer as the standing alternative.

Germany was a patchwork of kingdoms, duchies and free cities until 1871, each with its own brewing rules, and it still has well over a thousand breweries, most of which sell close to home. You have missed Leipzig and Berlin, both of them sour. They are on the way back.`,
  },
  {
    id: 'origin-england',
    kind: 'origin',
    origin: 'England',
    title: 'England, from the well up',
    summary: 'London went dark and Burton went pale, and the rocks had a say in it.',
    styleIds: [
      'english-bitter',
      'english-ipa',
      'english-porter',
      'dark-mild',
      'brown-ale',
      'barley-wine',
    ],
    imageKey: 'english-bitter',
    body: `Beer is mostly water, and until the late nineteenth century a brewer was stuck with whatever lay underfoot.

London sits on chalk. Water drawn from it is rich in carbonate, which makes a pale, hoppy beer taste coarse. Roasted malt is acidic enough to cancel the effect, so the capital’s water flattered brown beer, and the capital became the city of porter and stout.

Burton upon Trent, a small town in the Midlands, draws water that has seeped through gypsum. The sulfate in it sharpens hop bitterness to a clean, dry point, and the calcium helps the beer drop clear. It also gives a fresh pint a whiff of struck match, known as the Burton snatch. When pale ale came into fashion, nobody could match the place. By the 1880s it had some thirty breweries, several of them branches of London firms that had given up trying to do it at home.

Then chemists worked out which salts were responsible, and that they could be bought by the sack. Brewers from San Diego to Sydney now stir gypsum into their water before making an IPA. The verb for this is to Burtonize.`,
  },
  {
    id: 'origin-usa',
    kind: 'origin',
    origin: 'USA',
    title: 'America started in the kitchen',
    summary: 'A few lines in a 1978 tax bill trained a generation of brewers.',
    styleIds: [
      'american-pale-ale',
      'american-ipa',
      'hazy-ipa',
      'double-ipa',
      'american-amber-ale',
      'american-lager',
    ],
    imageKey: 'american-pale-ale',
    body: `When Prohibition ended, federal law allowed Americans to make wine at home and neglected to say the same of beer. The omission stood until October 1978, when Jimmy Carter signed a bill that was otherwise concerned with such things as excise taxes on trucks.

The country then had fewer than a hundred brewing companies, nearly all making the same pale lager. Anyone curious about porter or pale ale had to cook it up in a stockpot, often from a description in a book, with whatever hops could be had. Those were American hops, pungent with citrus and pine, and there was no old master in the room to say that this was too many. The copies came out wrong in a consistent and interesting way.

Friends told the better homebrewers that they should sell the stuff, and thousands did. Ken Grossman ran a homebrew shop before he built Sierra Nevada out of secondhand dairy equipment. The United States now has more than nine thousand breweries, and its mistranslations are brewed in London and Munich.

The states were left to follow at their own pace. Mississippi and Alabama legalized homebrewing in 2013.`,
  },
  {
    id: 'origin-ireland',
    kind: 'origin',
    origin: 'Ireland',
    title: 'Ireland’s other export',
    summary: 'A Dublin brewery wanted consistent stout and gave science one of its everyday tools.',
    styleIds: ['irish-stout', 'irish-red-ale'],
    imageKey: 'irish-red-ale',
    body: `By the end of the nineteenth century, Guinness was the largest brewery in the world, and it made little except stout and porter. Cork had its own in Murphy’s and Beamish, and Kilkenny kept up a line in ale, but Irish brewing had essentially become the art of making one black beer the same way every day.

To that end the Dublin firm began hiring science graduates. One of them, William Sealy Gosset, arrived from Oxford in 1899 and met a practical problem. He had to say whether one barley or one batch of malt was better than another, and he had only a handful of trials to go on. The statistics of the day assumed hundreds.

So he worked out how far a small sample can be trusted. The brewery let him publish in 1908, provided that he did not use his own name, and he signed the paper Student.

Student’s t-test is now taught in nearly every introductory statistics course on earth, mostly to people who have no idea that it was devised for the sake of a dry, roasty pint. Gosset stayed with the firm all his life.`,
  },
  {
    id: 'origin-czechia',
    kind: 'origin',
    origin: 'Czechia',
    title: 'A pocket phrase book for Czechia',
    summary: 'Five words for a country where pilsner means one particular brand.',
    styleIds: ['czech-pilsner'],
    imageKey: 'czech-pilsner',
    body: `Ležák: lager of full strength. Put světlý, pale, in front of it and you have what the rest of the world calls Czech pilsner. Here that name is kept for the beer from Plzeň, and using it for another brewery’s is like calling every car a Škoda.

Dvanáctka: a twelve. The number on the menu measures the malt sugar present before fermentation, so there is no cause for alarm. A twelve has about 5 percent alcohol, and a ten about 4.

Hladinka: the standard pour. The tap has a handle that swings sideways and opens by degrees, and the server lays down three fingers of dense, wet foam and then runs the beer in underneath. You have not been shortchanged; the mug is made with room for it.

Šnyt: a small beer in a large glass, with a deep cap of foam and some empty space above. It is useful when you would like to stay at the table without having much.

Zaplatím: I’ll pay. The server adds up the pencil strokes on the slip of paper that has been lying by your elbow, which you should not have used as a bookmark.`,
  },
  {
    id: 'origin-austria',
    kind: 'origin',
    origin: 'Austria',
    title: 'Austria and the hollow walking stick',
    summary: 'Vienna’s amber lager owes something to a study trip that shaded into espionage.',
    styleIds: ['vienna-lager', 'marzen'],
    imageKey: 'vienna-lager',
    body: `Two well-mannered young men toured the breweries of Britain in 1833. Anton Dreher was heir to a brewery at Schwechat, outside Vienna, and Gabriel Sedlmayr to the Spaten brewery in Munich. British brewing was the most advanced in the world, and where their hosts were slow to explain it, the visitors helped themselves. As the story is told, they had a hollow cane made, with a valve at the tip, dipped it into the vats when no one was looking, and analyzed the contents at their lodgings.

The most valuable thing they took home was a way of drying malt gently, so that it came out light and free of smoke. Dreher combined it with Bavarian lager yeast, and in 1841 he was selling a clear, copper-colored beer with a taste of fresh toast. It made his firm one of the largest on the Continent.

Fashion moved on to gold, and Austria moved with it. The everyday beer there now is called Märzen and is, confusingly, a pale lager. Vienna lager had all but vanished from Vienna until brewers revived it in recent decades. The malt never went away, and is sold everywhere under the city’s name.`,
  },
  {
    id: 'origin-scotland',
    kind: 'origin',
    origin: 'Scotland',
    title: 'Scotland still counts in shillings',
    summary: 'Britain’s money went decimal in 1971, but nobody told the beer.',
    styleIds: ['wee-heavy'],
    imageKey: 'wee-heavy',
    body: `The mark 80/- on a Scottish tap is pronounced eighty shilling, or eighty bob. It is a Victorian wholesale price. Breweries invoiced their ales by the cask, stronger beer cost more, and the figure on the bill became the name of the drink. It stayed the name long after it stopped being the price.

By the later twentieth century the ladder had settled at three main rungs. Sixty shilling was called light, although it was usually dark. Seventy was heavy, although it was fairly weak. Eighty was export, and was mostly drunk at home. Above them all, at ninety or more, stood the wee heavy, a sweet, deep brown ale of 6.5 to 10 percent that came in a very small bottle.

Two things are commonly said about these beers abroad. One is that the Scots were too thrifty to buy English hops, though Edinburgh was a great exporter of well-hopped pale ale. The other is that they should taste of peat smoke, an idea borrowed from whisky by brewers overseas. If your Scotch ale smells like Islay, look at the label. It was probably made a long way west of there.`,
  },
  {
    id: 'origin-france',
    kind: 'origin',
    origin: 'France',
    title: 'France, north of the vines',
    summary: 'Near the Belgian border, the bottle on the lunch table has always been beer.',
    styleIds: ['biere-de-garde', 'saison'],
    imageKey: 'biere-de-garde',
    body: `Brasserie means brewery. That the word now suggests oysters and a zinc counter is largely the doing of Alsatians who moved to Paris after 1870 and opened places to serve their beer. Alsace still makes much of the country’s lager.

For a style that is France’s own, though, go to the flat country around Lille, where the villages have Flemish names and the fields grow barley, sugar beet and a few hops. Before the First World War this region had breweries by the many hundreds. Then the front ran through it for four years, and the occupying army carried off the copper kettles.

The survivors make bière de garde, blond, amber or brown, and rounder and maltier than the peppery saison from across the border. The place to meet it is an estaminet, a small tavern with dried hops over the bar and wooden games on the tables. It comes in a large bottle for sharing, and it will be in the food as well: in the beef stew, in the melted cheddar of a dish called le welsh, and quite possibly on the rind of the cheese.`,
  },
  {
    id: 'origin-poland',
    kind: 'origin',
    origin: 'Poland',
    title: 'Poland at both ends of the scale',
    summary: 'Its two signature beers could hardly have less in common.',
    styleIds: ['baltic-porter', 'rauchbier'],
    imageKey: 'baltic-porter',
    body: `One is nearly black, as smooth as cream, and tastes of plums in chocolate. The other is pale as straw, fizzes like champagne, and smells of an oak fire.

The first is Baltic porter, at 6.5 to 9.5 percent. Other countries around that sea brew it too, but Poland held on to it most firmly. The one from Żywiec dates from 1881, and through the communist decades, when the choice was otherwise pale lager or pale lager, porter stayed on the list. Polish enthusiasts call it the nation’s brewing treasure.

The second is Grodziskie, from the town of Grodzisk Wielkopolski, made from oak-smoked wheat and only about 3 percent. It was less lucky. The last brewery closed in 1993, and the style was kept alive by homebrewers until production returned to the town in 2015. It is still rare abroad; among the styles here, rauchbier gives an idea of the smoke, though none of the lightness.

A good Warsaw beer bar, known locally as a multitap, may well have the pair. Take the pale one first.`,
  },
  {
    id: 'origin-international',
    kind: 'origin',
    origin: 'International',
    title: 'The beer from everywhere',
    summary: 'Why the local lager tastes so familiar, whichever airport you have landed at.',
    styleIds: ['international-pale-lager', 'american-lager', 'german-pils'],
    imageKey: 'international-pale-lager',
    body: `Almost every country has one, with a star, a crown or a large animal on the label. People are loyal to it, miss it when they emigrate, and would struggle to pick it from its neighbor’s in a blind tasting.

Two inventions cut lager loose from geography. In the 1870s Carl von Linde, with backing from a Munich brewery, built a practical refrigerating machine, and a cold cellar could now be had in the tropics. In 1883 Emil Christian Hansen, at the Carlsberg laboratory in Copenhagen, grew a pure lager yeast from a single cell, and Carlsberg shared it freely. Add a German-trained brewmaster and a shipment of pale malt, and the same beer could be made in Qingdao, Monterrey or Nairobi.

The recipe is pilsner with the corners sanded: 18 to 25 IBU, often lightened with rice or corn. It is easy to be rude about and very hard to make, since the smallest flaw shows.

As for why it tasted so much better on vacation, it was probably a few weeks old and had traveled ten miles. Also, you were on vacation.`,
  },
] as const satisfies readonly OriginNote[];

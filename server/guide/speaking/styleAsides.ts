import type { StyleId } from '@/content/styleIds';

/** A tip or a fact that can close a reason. */
export const STYLE_ASIDES: Record<StyleId, readonly string[]> = {
  'american-lager': [
    'Corn or rice in the recipe is what keeps it so lean.',
    'Have it properly cold.',
    'Brewers respect it, because there’s nowhere for a flaw to hide.',
  ],
  'international-pale-lager': [
    'Think of it as pilsner after a century of travel.',
    'Pick a can or a brown bottle, since daylight spoils it quickly.',
    'You can find one almost anywhere on earth.',
  ],
  'czech-pilsner': [
    'Plzeň poured the first batch in 1842.',
    'Don’t send back the big head; in Czech pubs it’s meant to be drunk.',
    'Most of the world’s beer descends from this one.',
  ],
  'german-pils': [
    'Germany buys more of it than of any other style.',
    'Fresh matters here, so check the date.',
    'The farther north it’s brewed, the sharper it tends to be.',
  ],
  'munich-helles': [
    'Making a beer this even is one of the hardest jobs in brewing.',
    'This is what fills the liter mugs under Munich’s chestnut trees.',
    'Unfiltered, it often goes by Kellerbier or Zwickel.',
  ],
  'vienna-lager': [
    'Anton Dreher first brewed it just outside Vienna in 1841.',
    'Mexico kept this style going after Austria lost interest.',
    'Few beers get along with so many different plates.',
  ],
  marzen: [
    'For about a century it ruled the tents at Oktoberfest.',
    'On a label it often goes by Oktoberfest.',
    'The name comes from March, when Bavarians brewed a batch to last until fall.',
  ],
  'munich-dunkel': [
    'The color promises more weight than the beer delivers.',
    'This is the one I pour for people who think they dislike dark beer.',
    'This was Munich’s everyday beer long before Helles came along.',
  ],
  schwarzbier: [
    'Hold it up to a lamp and you’ll usually see ruby.',
    'Close your eyes and you’d hardly guess the color.',
    'The name just means black beer.',
  ],
  rauchbier: [
    'Underneath, the beer is usually a Märzen.',
    'Give it three sips before you make up your mind.',
    'Two Bamberg breweries never stopped drying their malt over a fire.',
  ],
  doppelbock: [
    'Friars outside Munich were brewing its ancestor in the 1600s.',
    'Look for a name ending in -ator, or a goat on the label.',
    'It’s stronger than it lets on, so take your time.',
  ],
  hefeweizen: [
    'Bavaria’s rulers kept the right to brew it to themselves for two centuries.',
    'Swirl the last inch of the bottle and pour the yeast in too.',
    'There’s no fruit in the recipe; the yeast does all of that.',
  ],
  dunkelweizen: [
    'Check that the label says Weizen, since Dunkel alone is a lager.',
    'Ask for the tall glass, because the foam needs the room.',
    'It drinks a good deal easier than it looks.',
  ],
  witbier: [
    'Unlike a Hefeweizen, it gets its spice from actual spices.',
    'Taste it before anyone puts an orange slice on it.',
    'A Belgian milkman rescued the style in the 1960s.',
  ],
  'american-wheat': [
    'Some labels call it Hefeweizen, so trust your nose.',
    'It’s an easy one to share with a mixed crowd.',
    'For a lot of Americans it was their first craft beer.',
  ],
  'american-pale-ale': [
    'One hop, Cascade, started the whole thing.',
    'Much of American craft brewing followed from this style.',
    'Buy it fresh and the aroma will repay you.',
  ],
  'blonde-ale': [
    'Brewpubs came up with it for the customer who wanted something normal.',
    'Some menus call it a golden ale.',
    'It’s a friendly first step away from big-brand lager.',
  ],
  kolsch: [
    'Cologne’s waiters keep bringing it until you put your coaster on the glass.',
    'In Cologne it comes in slim little glasses, so it never gets warm.',
    'It’s fermented like an ale and then rested cold like a lager.',
  ],
  'english-bitter': [
    'Have it cool and not cold, or you’ll miss half of it.',
    'Don’t let the name scare you; it’s gentler than an IPA.',
    'If you see it on cask, have it that way.',
  ],
  'american-ipa': [
    'Much of the scent comes from hops steeped in the beer after it cools.',
    'Check the canning date, because hops fade fast.',
    'Look for West Coast on the label if you like it extra dry.',
  ],
  'hazy-ipa': [
    'There’s usually no fruit in it; the hops do all of that.',
    'Drink it as fresh as you can find it.',
    'It hides its strength well, so glance at the can.',
  ],
  'double-ipa': [
    'Imperial IPA on a label means the same thing.',
    'A small pour is plenty at this strength.',
    'Don’t cellar it; this one should be opened promptly.',
  ],
  'session-ipa': [
    'Session is British pub talk for a beer that suits a long conversation.',
    'It’s the way to have your hops at everyday strength.',
    'Fresh cans make all the difference here.',
  ],
  'black-ipa': [
    'Vermont and the Northwest still argue over whose it is.',
    'In the Pacific Northwest it may be listed as Cascadian dark ale.',
    'It’s not always on tap, so grab it when you see it.',
  ],
  'english-ipa': [
    'Burton’s mineral-rich water gave it that dry finish.',
    'This is where the whole IPA family started.',
    'Let it lose its chill a little and the malt shows up.',
  ],
  'american-amber-ale': [
    'Early brewpubs put it between the gold one and the black one, and it often outsold both.',
    'It’s my peacemaker when a table can’t agree.',
    'Some breweries just call it a red.',
  ],
  'irish-red-ale': [
    'Kilkenny is the town most closely tied to it.',
    'The color often comes from a pinch of dark barley.',
    'At home in Ireland it was simply called ale.',
  ],
  altbier: [
    'Just don’t ask for one in Cologne, the home of its rival.',
    'In Düsseldorf they still pour it straight from the barrel.',
    'Alt means old, for the way it’s brewed and not the age of the beer.',
  ],
  'brown-ale': [
    'No nuts go in, whatever your nose tells you.',
    'It’s quietly one of the most useful beers at the table.',
    'Ten minutes out of the fridge does it good.',
  ],
  'dark-mild': [
    'Britain once drank more of this than of any other beer.',
    'It doesn’t travel well, so take the chance if you see it on cask.',
    'Few beers give so much flavor for so little alcohol.',
  ],
  'wee-heavy': [
    'A label that says 90 Shilling is quoting the old price of a cask.',
    'You may see it on the label as Scotch ale.',
    'The wee is said to be for the little bottle, which is good advice.',
  ],
  'barley-wine': [
    'Country houses once laid it down at the birth of an heir.',
    'It’s nearly as strong as wine, so pour it like one.',
    'If they have an older vintage, ask for that.',
  ],
  'english-porter': [
    'Stout began as this beer’s bigger sibling.',
    'It’s named for the London porters who drank it.',
    'Serve it cool, not icy, to get the chocolate.',
  ],
  'american-porter': [
    'Anchor was brewing one in San Francisco when England had none.',
    'Older labels call it robust porter, which is fair.',
    'It opens up nicely as the glass warms.',
  ],
  'baltic-porter': [
    'Despite the name, most are brewed as lagers.',
    'Poland treats it as a national treasure.',
    'It’s stronger than it tastes, so make it last.',
  ],
  'irish-stout': [
    'Nitrogen is what makes that slow cascade in the glass.',
    'For all its color, it’s no stronger than most lagers.',
    'Let it settle; the wait is part of it.',
  ],
  'milk-stout': [
    'Yeast can’t digest milk sugar, so it all ends up in your glass.',
    'It’s brewed with lactose, in case that matters to you.',
    'On nitro it’s smoother still.',
  ],
  'oatmeal-stout': [
    'You feel the oats more than you taste them.',
    'It sits happily halfway between an Irish stout and a milk stout.',
    'Let it warm a touch and the texture gets even better.',
  ],
  'imperial-stout': [
    'Catherine the Great’s court had a taste for it.',
    'A small glass is the right size, and a bottle is for sharing.',
    'Give it time to warm up and it keeps changing.',
  ],
  'belgian-blond': [
    'Don’t confuse it with an American blonde, which is a much plainer beer.',
    'It’s the friendliest door into Belgian beer.',
    'Mind the strength, which is higher than it tastes.',
  ],
  dubbel: [
    'Belgians pour it with dinner, and cook beef in it.',
    'Trappist monks set the pattern for this one.',
    'The wide goblet is there for the aroma, so use it.',
  ],
  tripel: [
    'Westmalle’s has been the reference for generations.',
    'It hides its strength well, so go gently.',
    'Pour it slowly and leave the yeast in the bottle.',
  ],
  quadrupel: [
    'The name only dates from 1991, though the beer is far older.',
    'Treat it like port and pour it small.',
    'A spare bottle will keep for years.',
  ],
  saison: [
    'Its yeast eats nearly every trace of sugar.',
    'If I could keep only one beer for the dinner table, it would be this.',
    'Open it carefully, as it’s a lively one.',
  ],
  'biere-de-garde': [
    'Students in Lille made a cult of it in the 1970s.',
    'It often comes corked, and looks good on a table.',
    'The name is French, and means beer for keeping.',
  ],
  'berliner-weisse': [
    'Napoleon’s soldiers are said to have called it the champagne of the north.',
    'You may be offered a shot of syrup in it, but try it plain first.',
    'It’s about as low in alcohol as classic beer gets.',
  ],
  gose: [
    'A Leipzig publican brought it back in the 1980s.',
    'Say GO-zuh and the bartender will know.',
    'It’s the sour I give people who aren’t sure about sours.',
  ],
  gueuze: [
    'Nobody adds yeast; the brewers open the shutters and let it drift in.',
    'It’s blended from young and old barrels.',
    'The first sip startles everyone, so take a second.',
  ],
  'fruit-lambic': [
    'The fruit goes into the barrel whole, and the yeast does the rest.',
    'Look for oude on the label if you want it dry, as others are sweetened.',
    'Kriek is the cherry one and framboise the raspberry.',
  ],
  'flanders-red': [
    'Usually no fruit goes in at all, whatever it tastes like.',
    'It can rest in the vat for up to two years before it’s blended.',
    'Hand one to a friend who only drinks red wine.',
  ],
};

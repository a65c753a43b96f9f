import type { StyleId } from '@/content/styleIds';

/** A tip or a fact that can close a reason. */
export const STYLE_ASIDES: Record<StyleId, readonly string[]> = {
  'american-lager': [
    'Have it properly cold.',
    'Brewers respect it, because there’s nowhere for a flaw to hide.',
  ],
  'international-pale-lager': [
    'Pick a can or a brown bottle, since daylight spoils it quickly.',
    'You can find one almost anywhere on earth.',
  ],
  'czech-pilsner': [
    'Don’t send back the big head; in Prague that’s the best part.',
    'Most of the world’s lagers began as copies of this one.',
  ],
  'german-pils': [
    'Fresh matters here, so check the date.',
    'The farther north it’s brewed, the sharper it tends to be.',
  ],
  'munich-helles': [
    'This is what Munich drinks when it isn’t showing off.',
    'It’s the beer a lot of brewers order on their day off.',
  ],
  'vienna-lager': [
    'Mexico kept this style going long after Austria lost interest.',
    'Few beers get along with so many different plates.',
  ],
  marzen: [
    'On a label it often goes by Oktoberfest.',
    'The name means March, when it was brewed to be cellared until fall.',
  ],
  'munich-dunkel': [
    'This is the one I pour for people who think they dislike dark beer.',
    'This was Munich’s everyday beer long before Helles came along.',
  ],
  schwarzbier: [
    'Close your eyes and you’d hardly guess the color.',
    'The name just means black beer.',
  ],
  rauchbier: [
    'Give it three sips before you make up your mind.',
    'Bamberg never stopped drying its malt over a fire.',
  ],
  doppelbock: [
    'Munich’s friars called it liquid bread.',
    'It’s stronger than it lets on, so take your time.',
  ],
  hefeweizen: [
    'Swirl the last inch of the bottle and pour the yeast in too.',
    'There’s no fruit in the recipe; the yeast does all of that.',
  ],
  dunkelweizen: [
    'Ask for the tall glass, because the foam needs the room.',
    'It drinks a good deal easier than it looks.',
  ],
  witbier: [
    'Taste it before anyone puts an orange slice on it.',
    'A Belgian milkman rescued the style in the 1960s.',
  ],
  'american-wheat': [
    'It’s an easy one to share with a mixed crowd.',
    'Plenty of breweries sell it as their summer beer.',
  ],
  'american-pale-ale': [
    'This is the style that got American craft brewing going.',
    'Buy it fresh and the aroma will repay you.',
  ],
  'blonde-ale': [
    'Some menus call it a golden ale.',
    'It’s a friendly first step away from big-brand lager.',
  ],
  kolsch: [
    'In Cologne it comes in slim little glasses, so it never gets warm.',
    'It’s fermented like an ale and then rested cold like a lager.',
  ],
  'english-bitter': [
    'Don’t let the name scare you; it’s gentler than an IPA.',
    'If you see it on cask, have it that way.',
  ],
  'american-ipa': [
    'Check the canning date, because hops fade fast.',
    'Look for West Coast on the label if you like it extra dry.',
  ],
  'hazy-ipa': [
    'Drink it as fresh as you can find it.',
    'It hides its strength well, so glance at the can.',
  ],
  'double-ipa': [
    'A small pour is plenty at this strength.',
    'Don’t cellar it; this one is best the month it’s made.',
  ],
  'session-ipa': [
    'It’s the way to have your hops at everyday strength.',
    'Fresh cans make all the difference here.',
  ],
  'black-ipa': [
    'In the Pacific Northwest it may be listed as Cascadian dark ale.',
    'It’s not always on tap, so grab it when you see it.',
  ],
  'english-ipa': [
    'This is where the whole IPA family started.',
    'Let it lose its chill a little and the malt shows up.',
  ],
  'american-amber-ale': [
    'It’s my peacemaker when a table can’t agree.',
    'Some breweries just call it a red.',
  ],
  'irish-red-ale': [
    'A pinch of dark barley gives it that color.',
    'It’s the other tap in most Irish pubs, and unfairly overlooked.',
  ],
  altbier: [
    'In Düsseldorf they still pour it straight from the barrel.',
    'Alt means old, for the way it’s brewed and not the age of the beer.',
  ],
  'brown-ale': [
    'It’s quietly one of the most useful beers at the table.',
    'Ten minutes out of the fridge does it good.',
  ],
  'dark-mild': [
    'It’s rare outside England, so take the chance if you get it.',
    'Few beers give so much flavor for so little alcohol.',
  ],
  'wee-heavy': [
    'You may see it on the label as Scotch ale.',
    'The wee is for the size of the pour, which is good advice.',
  ],
  'barley-wine': [
    'It’s nearly as strong as wine, so pour it like one.',
    'If they have an older vintage, ask for that.',
  ],
  'english-porter': [
    'It’s named for the London porters who drank it.',
    'Serve it cool, not icy, to get the chocolate.',
  ],
  'american-porter': [
    'Older labels call it robust porter, which is fair.',
    'It opens up nicely as the glass warms.',
  ],
  'baltic-porter': [
    'Poland treats it as a national treasure.',
    'It’s stronger than it tastes, so make it last.',
  ],
  'irish-stout': [
    'For all its color, it’s no stronger than most lagers.',
    'Let it settle; the wait is part of it.',
  ],
  'milk-stout': [
    'It’s brewed with lactose, in case that matters to you.',
    'On nitro it’s smoother still.',
  ],
  'oatmeal-stout': [
    'It sits happily halfway between an Irish stout and a milk stout.',
    'Let it warm a touch and the texture gets even better.',
  ],
  'imperial-stout': [
    'A small glass is the right size, and a bottle is for sharing.',
    'Give it time to warm up and it keeps changing.',
  ],
  'belgian-blond': [
    'It’s the friendliest door into Belgian beer.',
    'Mind the strength, which is higher than it tastes.',
  ],
  dubbel: [
    'Trappist monks set the pattern for this one.',
    'The wide goblet is there for the aroma, so use it.',
  ],
  tripel: [
    'It hides its strength well, so go gently.',
    'Pour it slowly and leave the yeast in the bottle.',
  ],
  quadrupel: ['Treat it like port and pour it small.', 'A spare bottle will keep for years.'],
  saison: [
    'If I could keep only one beer for the dinner table, it would be this.',
    'Open it carefully, as it’s a lively one.',
  ],
  'biere-de-garde': [
    'It often comes corked, and looks good on a table.',
    'The name means beer for keeping, from the farms of northern France.',
  ],
  'berliner-weisse': [
    'Berliners add a shot of syrup, but try it plain first.',
    'It’s about as low in alcohol as classic beer gets.',
  ],
  gose: [
    'Say GO-zuh and the bartender will know.',
    'It’s the sour I give people who aren’t sure about sours.',
  ],
  gueuze: [
    'It’s blended from young and old barrels, much like Champagne.',
    'The first sip startles everyone, so take a second.',
  ],
  'fruit-lambic': [
    'Look for oude on the label if you want it dry, as others are sweetened.',
    'Kriek is the cherry one and framboise the raspberry.',
  ],
  'flanders-red': [
    'People call it the Burgundy of Belgium.',
    'It has converted more wine drinkers than any beer I know.',
  ],
};

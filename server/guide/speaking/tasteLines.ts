import type { StyleId } from '@/content/styleIds';

/** How each style tastes. The lines of one style open with different words. */
export const TASTE_LINES: Record<StyleId, readonly string[]> = {
  'american-lager': [
    'It’s pale, fizzy and very clean, with just a whisper of grain.',
    'Crisp and featherlight, it’s gone almost before you’ve swallowed.',
    'Expect a little grain, a lot of sparkle and a dry finish.',
  ],
  'international-pale-lager': [
    'It’s clean and dry, with a small herbal snap at the end.',
    'Golden and crisp, it has just enough hop to keep you interested.',
    'Soft grain and bright bubbles lead to a tidy finish.',
  ],
  'czech-pilsner': [
    'Soft, bready malt comes first, then a long herbal bitterness from Saaz hops.',
    'It’s rounder than most pale lagers, with a floral nose and a firm finish.',
    'Think fresh bread crust and cut herbs under a thick cap of foam.',
  ],
  'german-pils': [
    'It’s lean and dry, with flowery hops and a bitter snap.',
    'Straw-pale and brisk, it finishes as clean as a whistle.',
    'Meadow flowers meet you first, and a crisp, bitter finish sees you out.',
  ],
  'munich-helles': [
    'It tastes of fresh bread with a dab of honey, and the hops barely raise their voice.',
    'Soft, golden and gently malty, it finishes clean.',
    'There isn’t a rough edge on it, just smooth pale malt and a faint floral note.',
  ],
  'vienna-lager': [
    'It’s amber and toasty, yet it finishes crisp.',
    'Think bread crust and a few nuts, with a clean lager finish.',
    'Gentle toasted malt does the talking, and it never turns sticky.',
  ],
  marzen: [
    'It’s all toasted bread crust, smooth and deep amber.',
    'Round, toasty malt fills the mouth and then bows out neatly.',
    'Warm bread and a little caramel lead, with the hops keeping quiet.',
  ],
  'munich-dunkel': [
    'It tastes like the crust of a dark loaf, with nuts and a hint of cocoa.',
    'Brown, smooth and bready, it has nothing burnt about it.',
    'Picture toast with a little chocolate, all very mellow.',
  ],
  schwarzbier: [
    'It looks like a stout and drinks like a lager, with a dusting of cocoa and coffee.',
    'Gentle roast sits on a crisp, dry body.',
    'A little bittersweet chocolate gives way to a surprisingly clean finish.',
  ],
  rauchbier: [
    'Beechwood smoke rolls over toasty malt, like bacon by a campfire.',
    'It smells like a smokehouse and tastes like a smooth, toasty lager underneath.',
    'First comes woodsmoke, then bread crust and a little caramel.',
  ],
  doppelbock: [
    'It’s deep and malty, all toast, toffee and dried plum.',
    'Rich bread crust and caramel arrive with a slow warmth.',
    'The malt comes layer on layer, smooth as only a lager can be.',
  ],
  hefeweizen: [
    'It’s cloudy and pillowy, with banana and clove from the yeast.',
    'Banana, clove and soft wheat ride on a huge head of foam.',
    'Fresh bread and ripe banana fill the glass, with next to no bitterness.',
  ],
  dunkelweizen: [
    'It’s banana bread in a glass, with a pinch of clove.',
    'Toasty, caramel-tinged wheat sits under banana and clove.',
    'Imagine a fluffy wheat beer with a browner, toastier crust.',
  ],
  witbier: [
    'Orange peel and coriander float over soft, cloudy wheat.',
    'It’s pale, silky and zesty, with hardly any bitterness.',
    'A twist of citrus and a little spice lead to a soft, quenching finish.',
  ],
  'american-wheat': [
    'It’s soft and bready, with a twist of citrus from the hops.',
    'Clean, doughy wheat and a small floral lift are the whole story.',
    'Here’s the softness of a wheat beer without the banana or clove.',
  ],
  'american-pale-ale': [
    'Grapefruit and pine sit on just enough biscuity malt.',
    'It’s bright with citrus hops but keeps its balance.',
    'A good noseful of hops ends in a clean, moderately bitter finish.',
  ],
  'blonde-ale': [
    'It’s golden and gentle, with soft bread and a hint of honey.',
    'Smooth pale malt and a faint floral note keep things simple.',
    'There’s a touch of honey, a clean finish and nothing to wrestle with.',
  ],
  kolsch: [
    'It’s delicate and crisp, with the faintest hint of pear.',
    'Pale and clean, it has a soft middle and a dry finish.',
    'Fresh bread and a breath of orchard fruit come to a neat ending.',
  ],
  'english-bitter': [
    'Biscuity malt and earthy hops share the glass, with very little fizz.',
    'It’s copper-colored and balanced, with a dab of caramel and a tea-like finish.',
    'Think biscuits and marmalade, with a tidy bitter edge.',
  ],
  'american-ipa': [
    'Grapefruit, pine and tropical fruit lead to a firm, dry bitterness.',
    'It’s all about hops: citrus peel up front and resin behind.',
    'One sniff is all citrus and pine, and the bitterness lingers.',
  ],
  'hazy-ipa': [
    'It’s soft and cloudy, and smells like mango, peach and orange juice.',
    'Tropical hops pour out of it, with far less bite than other IPAs.',
    'Every mouthful is plush with passion fruit and citrus.',
  ],
  'double-ipa': [
    'It’s a wall of pine and citrus, with real warmth behind it.',
    'Resin, grapefruit and a long bitter finish are all turned up high.',
    'This is about as much hop as a beer can hold.',
  ],
  'session-ipa': [
    'It has an IPA’s citrus and pine on a much lighter frame.',
    'Big hop aroma gives way to a lean, dry finish.',
    'Tropical fruit and a brisk bitterness arrive without the weight.',
  ],
  'black-ipa': [
    'Pine and citrus hops run over a thin layer of coffee and cocoa.',
    'It looks like a stout, then hits you with grapefruit and resin.',
    'Roast and hops pull together, finishing dry and bitter.',
  ],
  'english-ipa': [
    'Earthy, floral hops sit on biscuit malt and finish dry.',
    'It’s more marmalade than mango, with a firm bitterness.',
    'Hedgerow hops and a bit of biscuit run into a long, dry finish.',
  ],
  'american-amber-ale': [
    'Caramel malt and citrusy hops pull about equal weight.',
    'It’s toasty and rounded, with a piney edge to keep it honest.',
    'Toffee comes first and a nip of American hops after.',
  ],
  'irish-red-ale': [
    'It’s soft toffee and biscuit, with a dry little finish.',
    'Gentle caramel and buttered toast make it very easy company.',
    'Each sip starts smooth and malty, then dries out at the end.',
  ],
  altbier: [
    'Nutty, toasty malt meets a firm, clean bitterness.',
    'It’s copper-colored and crisp, with bread crust and herbal hops.',
    'The flavor is an ale’s and the tidiness a lager’s.',
  ],
  'brown-ale': [
    'It tastes of toasted nuts and toffee, with a hint of chocolate.',
    'Mellow caramel and biscuit run all the way through.',
    'Hazelnut and a bit of toffee settle into a soft finish.',
  ],
  'dark-mild': [
    'It packs toffee, nuts and a little cocoa into a very modest strength.',
    'Dark but gentle, it tastes of caramel and toast.',
    'The malt is soft and nutty, with hardly any bitterness.',
  ],
  'wee-heavy': [
    'It’s thick with toffee and caramel, and warms as it goes down.',
    'Deep, chewy malt brings butterscotch and a little dried fruit.',
    'A slow wave of caramel rolls in, with the hops nowhere in sight.',
  ],
  'barley-wine': [
    'It’s toffee, fig and marmalade, with a long, warming finish.',
    'Chewy caramel malt and dried fruit make it drink like an old sherry.',
    'Toffee and raisin come in layers, and the finish lasts for minutes.',
  ],
  'english-porter': [
    'It’s chocolate and toffee with a gentle roast, never burnt.',
    'Soft cocoa, toast and a little coffee make it easy to settle into.',
    'Dark, nutty malt rests on a comfortable middleweight body.',
  ],
  'american-porter': [
    'Dark chocolate and coffee come with a firm, slightly charred edge.',
    'It’s roasty and full, with enough hops to keep it from cloying.',
    'Cocoa and burnt caramel end on a bittersweet note.',
  ],
  'baltic-porter': [
    'It’s silky and deep, with chocolate, plum and a slow warmth.',
    'Dark fruit and toffee run under a smooth, rounded roast.',
    'Cocoa, licorice and prune glide past without any harshness.',
  ],
  'irish-stout': [
    'It’s dry and roasty, like black coffee under a creamy head.',
    'Coffee and bitter chocolate sit on a surprisingly lean body.',
    'The sip is velvety and the finish clean and roasted.',
  ],
  'milk-stout': [
    'It’s sweet and creamy, like a mocha with the edges rounded off.',
    'Milk sugar softens the roast into something close to chocolate milk.',
    'Chocolate and sweet coffee melt into a velvety finish.',
  ],
  'oatmeal-stout': [
    'Oats make it silky, and the roast tastes like coffee with cream.',
    'It’s smooth and nutty, with plenty of chocolate and coffee.',
    'Expect a full, soft mouthful of mocha that stops short of sugary.',
  ],
  'imperial-stout': [
    'It’s huge: dark chocolate, espresso and dried fruit, with a long warmth.',
    'Thick and black, it unfolds from cocoa to coffee to prune.',
    'Beer doesn’t come with more roast or richness than this.',
  ],
  'belgian-blond': [
    'It’s golden and honeyed, with pear and a little clove.',
    'Soft sweetness and gentle spice ride on fine bubbles.',
    'Honey and orchard fruit slide into a smooth finish.',
  ],
  dubbel: [
    'It tastes of raisins, plums and caramel, with a pinch of clove.',
    'Dark fruit and toffee are lifted by lively bubbles.',
    'The nose says fig and brown sugar, yet it finishes drier than you’d expect.',
  ],
  tripel: [
    'It’s golden and peppery, with pear, honey and a dry finish.',
    'Fine bubbles carry spice and orchard fruit over a quiet warmth.',
    'There’s honey on the nose, pepper on the tongue and a sparkling finish.',
  ],
  quadrupel: [
    'It’s fig, date and caramel, with a deep, slow warmth.',
    'Rich dark fruit and a little pepper make it taste like fruitcake.',
    'Raisin, toffee and spice unfold as it sits.',
  ],
  saison: [
    'It’s peppery, lemony and bone dry, with a rush of bubbles.',
    'Earthy spice and citrus lead to a very dry finish.',
    'Cracked pepper and a little orchard fruit come with a rustic edge.',
  ],
  'biere-de-garde': [
    'It’s toasty and honeyed, with an earthy cellar note and a dry finish.',
    'Smooth caramel malt is polished by a long, cool rest.',
    'Bread crust and honey carry a little rustic earthiness.',
  ],
  'berliner-weisse': [
    'It’s lemony, sparkling and very light.',
    'A clean, sharp tartness sits on a little doughy wheat.',
    'Imagine dry lemonade with a bready edge.',
  ],
  gose: [
    'It’s tart and lemony, with coriander and a pinch of salt.',
    'A little salt rounds off the sourness, like the rim of a margarita.',
    'Citrus and sea air blow through to a quick, crisp finish.',
  ],
  gueuze: [
    'It’s bone dry and sparkling, with lemon, oak and barnyard funk.',
    'Sharp citrus and green apple give way to hay and old wood.',
    'Behind the bracing acidity are layers of wild, earthy funk.',
  ],
  'fruit-lambic': [
    'Whole cherries or raspberries make it vivid, tart and fragrant.',
    'It’s bright red fruit over oak and a little wild funk.',
    'The berries are real, and so are the sharp tang and the sparkle.',
  ],
  'flanders-red': [
    'It’s sour cherry, plum and oak, with a balsamic tang.',
    'Long months in oak leave it tart, fruity and very like wine.',
    'Red fruit and a touch of caramel lead to a mouthwatering finish.',
  ],
};

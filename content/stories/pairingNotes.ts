import type { PairingNote } from '../types';

export const PAIRING_NOTES = [
  {
    id: 'pairing-cheese',
    kind: 'pairing',
    title: 'Three cheeses, in order',
    summary: 'A board for four people, with one bottle to share at each stop.',
    styleIds: ['barley-wine', 'english-ipa', 'witbier', 'brown-ale'],
    imageKey: 'pairing-cheese',
    body: `Begin with a fresh goat cheese and a witbier. The cheese is lemony and clings to the roof of the mouth; the beer has orange peel to answer the lemon and enough fizz to lift the rest away. Both are delicate, and neither would be noticed later in the evening.

Move on to a mature cheddar, the crumbly, clothbound sort, with an English IPA. Salt and fat take the edge off the hops, and what is left is biscuit and marmalade, which you might have put on the board anyway. If anyone at the table dislikes bitterness, a brown ale will find the nutty side of the same cheese.

End with Stilton and a barley wine, in the smallest glasses you own. Blue cheese flattens most drinks. It needs sweetness and strength, which is why it is usually given port, and barley wine has both, along with toffee and dried figs.

Take the cheeses out of the refrigerator an hour ahead, and the barley wine out when you sit down. By the time you reach it, it will be ready.`,
  },
  {
    id: 'pairing-chili',
    kind: 'pairing',
    title: 'IPA will not put out the fire',
    summary: 'The usual advice for hot food is excellent, if you want it hotter.',
    styleIds: ['munich-dunkel', 'hefeweizen', 'vienna-lager', 'american-ipa'],
    imageKey: 'pairing-chili',
    body: `Perhaps it is the word India. Something has persuaded a great many menus that the partner for a vindaloo or a basket of hot wings is a strong, bitter IPA, and a great many diners have wondered why their ears are ringing.

The burn of a chili is capsaicin, tripping a nerve receptor whose proper job is to report heat. Alcohol makes that same receptor more sensitive. Sharp carbonation adds a sting of its own, and many tasters find that bitterness and burn egg each other on. A big IPA brings all three.

What soothes is sweetness, at a modest strength. A Munich dunkel, with its taste of bread crust, is very good with the dried chilies of a mole or a bowl of Texas red. Vienna lager does the same for tacos. A hefeweizen has hardly any bitterness, and its banana softness suits a Thai curry.

With a mild, fragrant curry an IPA is very good, and those who order hot food in order to suffer should keep theirs too. For a real emergency no beer is much use. Ask for yogurt.`,
  },
  {
    id: 'pairing-shellfish',
    kind: 'pairing',
    title: 'When oysters were cheap',
    summary: 'Stout and shellfish met because both were what a laborer could afford.',
    styleIds: ['irish-stout', 'english-porter', 'gueuze', 'witbier'],
    imageKey: 'pairing-shellfish',
    body: `In The Pickwick Papers, Sam Weller looks out at the streets of Whitechapel and observes that poverty and oysters always seem to go together. They were sold from stalls on every corner, and the drink at hand was porter. No one designed the pairing. It was simply supper.

The beds were overfished and the price went up, but the habit lasted, because it happens to work. An oyster is salt, sweet and slippery. A dry stout is bitter and faintly burnt, like the crust of the brown bread served alongside. Salt suppresses bitterness, so the beer turns rounder and more chocolaty after each shell, and the oyster tastes sweeter against the roast. Keep to a dry Irish stout or a modest porter, since a sweet or imperial one will bury it.

Cooked shellfish want something paler. Belgians steam mussels in witbier or gueuze, with celery and onion, and pour the same beer at the table. With crab or shrimp, the gueuze is sharp enough that you can leave the lemon in the bowl.`,
  },
  {
    id: 'pairing-grill',
    kind: 'pairing',
    title: 'Match the grill marks',
    summary: 'Look at how brown the food is, then find a beer of about that color.',
    styleIds: ['american-amber-ale', 'american-porter', 'blonde-ale', 'rauchbier'],
    imageKey: 'pairing-grill',
    body: `A maltster and a cook with a pair of tongs are doing the same chemistry. Both apply heat to sugars and amino acids until they turn brown and begin to smell wonderful. It is called the Maillard reaction, and it passes through similar stages in barley as in dinner: first bread, then toast and nuts, then coffee and char.

That gives you a rule that can be followed with smoke in your eyes. Shrimp, zucchini and corn, barely striped, go with a blonde ale. Chicken thighs, pork chops and burgers, properly browned, go with an amber. A steak with a black crust, or ribs whose sauce has caught at the edges, can take an American porter, which has a little burnt edge of its own.

The rule ignores what the food was before it went on the fire, and it is right to. A well-charred mushroom has more use for porter than a pale piece of pork does.

If you cook on gas and miss the wood, a rauchbier will supply it from the side.`,
  },
  {
    id: 'pairing-chocolate',
    kind: 'pairing',
    title: 'Chocolate doesn’t need a twin',
    summary: 'Stout is the obvious choice, and cherries are often the better one.',
    styleIds: ['fruit-lambic', 'imperial-stout', 'milk-stout', 'dubbel'],
    imageKey: 'pairing-chocolate',
    body: `Put a chocolaty stout next to a chocolate cake and an odd thing can happen: the chocolate in the beer vanishes. The cake has so much more of it that the two cancel, and you are left with whatever else the stout contained, which in a dry one is mostly bitterness.

If you want dark with dark, the beer has to be at least as rich as the plate. A milk stout can manage a brownie. An imperial stout can face a flourless torte, where it acts like a cup of espresso.

But think about what a confectioner puts inside chocolates. It is seldom more chocolate. It is cherries, raspberries, raisins and caramel, and there are beers for all of those. A cherry lambic turns any dark cake into Black Forest, and its acidity clears the cocoa butter so that the fourth bite tastes like the first. A dubbel with a square of milk chocolate makes a fruit-and-nut bar.

White chocolate, which has no roast to speak of, is helpless before raspberry.`,
  },
  {
    id: 'pairing-pizza',
    kind: 'pairing',
    title: 'What Italians drink with pizza',
    summary: 'In one of the great wine countries, the pizzeria belongs to beer.',
    styleIds: ['german-pils', 'vienna-lager', 'american-pale-ale', 'brown-ale'],
    imageKey: 'pairing-pizza',
    body: `Look around a pizzeria in Naples or Rome and count the wine bottles. It will not take long. Pizza e birra is a fixed phrase in Italy, and the name of a whole kind of evening.

The birra is generally a pale lager, and with a margherita it is hard to improve on a good pils. Crust and beer are both grain and yeast, the bubbles deal with the mozzarella, and the herbal hops sit naturally beside basil. Italian brewers have made a specialty of this, adding an extra dose of hops for aroma in the manner of Tipopils, first brewed near Como in 1996.

Heavier toppings move the answer. A long-cooked, sweetish tomato sauce likes the toast of a Vienna lager. Pepperoni leaves little pools of spiced oil that call for the firmer bitterness of an American pale ale. Mushrooms, especially on a white pizza, are best with brown ale.

For pineapple, the pale ale again, since its hops are halfway to the tropics already. Do not ask for this in Naples.`,
  },
  {
    id: 'pairing-fried',
    kind: 'pairing',
    title: 'The trouble with the sixth bite',
    summary: 'Fried food fades as you eat it, and a dry, lively beer brings it back.',
    styleIds: ['czech-pilsner', 'kolsch', 'american-lager', 'english-bitter'],
    imageKey: 'pairing-fried',
    body: `The first bite of fried chicken is the best thing that has happened all day. By the sixth, a film of fat has settled over your tongue and you are eating mostly from momentum. Every frying culture has a remedy on the side of the plate: vinegar for chips, lemon for schnitzel, pickled radish in Seoul.

Beer is another. Carbonation and bitterness both leave the mouth feeling clean, so the thing to look for is a dry finish, and flavor comes second. Koreans think the match so basic that they have one word for it, chimaek, from chicken and maekju, beer. A light lager is all it takes.

Scale the hops to the crust. Tempura or calamari needs nothing firmer than a Kölsch. A breaded pork cutlet, or the slab of fried cheese served in Czech pubs, can use a full pilsner. Fish and chips has bitter, by long arrangement.

Save a splash for the batter if you are the one cooking. The gas puffs it up, and alcohol evaporates faster than water, so it crisps before the fish overcooks.`,
  },
  {
    id: 'pairing-salad',
    kind: 'pairing',
    title: 'Never mind the lettuce',
    summary: 'With a salad, the dressing chooses the beer.',
    styleIds: ['witbier', 'gose', 'saison', 'german-pils'],
    imageKey: 'pairing-salad',
    body: `Is it a vinaigrette? Vinegar is notorious for making wine taste flat, but a witbier has a slight tang of its own and takes no offense. Its coriander and orange peel behave like two more ingredients.

Is it only oil and salt, over tomatoes, or cucumber and feta, or watermelon? Then the beer can supply the acid. Gose is tart and lightly salted, and amounts to the other half of the dressing.

Is it creamy, a Caesar or a ranch? Now you need an edge. A German pils cuts through egg yolk and Parmesan, and is not frightened of an anchovy.

Is there mustard in it, with bacon and a poached egg on top, so that it is a salad mainly in the legal sense? Saison is dry, peppery and strong enough for what has become a full meal.

The leaves get a vote in one case only. Radicchio, endive and dandelion are bitter already, and hops pile on top of that, so go back to the witbier whatever they are wearing.`,
  },
  {
    id: 'pairing-sushi',
    kind: 'pairing',
    title: 'Beer, for now',
    summary: 'At the sushi counter, the best thing a drink can do is keep its voice down.',
    styleIds: ['international-pale-lager', 'kolsch', 'witbier', 'schwarzbier'],
    imageKey: 'pairing-sushi',
    body: `Toriaezu biru is what people in Japan say as they sit down, before anyone has opened a menu. It means roughly beer for now, and it brings a very pale, very dry lager, often brewed with some rice, which companions pour for one another into small glasses.

Enthusiasts are tempted to improve on this, and should go carefully. A slice of flounder on seasoned rice is about as quiet as food gets. Strong hops trample it, and can leave oily fish such as mackerel tasting of metal. The plain lager is doing the same job as the pickled ginger, clearing away one piece before the next arrives.

There is a little room to move. Kölsch is just as gentle and adds a faint fruitiness that suits scallop and sweet shrimp. Witbier is good with salmon, and with rolls that involve avocado or mayonnaise.

The exception comes near the end, when the eel appears, grilled and lacquered with sweet soy. Japan’s big breweries have long made black lagers, and this is the moment for one.`,
  },
  {
    id: 'pairing-stew',
    kind: 'pairing',
    title: 'One for the pot',
    summary: 'Three hours of simmering will concentrate everything in a beer, including the hops.',
    styleIds: ['flanders-red', 'dubbel', 'dark-mild', 'irish-stout'],
    imageKey: 'pairing-stew',
    body: `Many a cook has tipped a favorite IPA into a stew and produced something like beef in aspirin. The lovely aroma leaves with the steam in the first ten minutes. The bitterness stays, and the sauce reduces around it.

So cook with malt. The model is Flemish carbonnade: beef browned hard, nearly its own weight of onions, thyme, bay and enough beer to cover. A Flanders red gives the traditional sweet-and-sour result. A dubbel makes it darker and more raisiny, and will want a spoonful of vinegar at the end. On top goes a slice of bread spread with mustard, which dissolves over the afternoon and thickens the gravy.

Dark mild, with as little as 10 IBU, is the safest of all for a pot of lamb or root vegetables. Irish stout is more bitter than its reputation suggests, which is why good recipes that use it slip in carrots or a few prunes.

At the table, serve the beer you cooked with. If you can bear to, serve both tomorrow, when the stew will be better.`,
  },
  {
    id: 'pairing-sausage',
    kind: 'pairing',
    title: 'Ask the sausage where it lives',
    summary: 'German towns have had centuries to get their own pairings right.',
    styleIds: ['hefeweizen', 'marzen', 'schwarzbier', 'german-pils'],
    imageKey: 'pairing-sausage',
    body: `Munich’s weisswurst is veal and pork, flecked with parsley and scented with lemon. It is poached, slipped out of its skin and eaten with sweet mustard and a pretzel. Nothing about it is browned, and its partner is a hefeweizen, equally pale and soft, whose clove note passes for part of the seasoning.

Nuremberg’s bratwurst is the size of a finger, flavored with marjoram and grilled over beechwood. Being small, it is nearly all crust, and it suits the toasty amber lagers of the surrounding country. A Märzen is the nearest thing abroad.

Thuringia’s is long enough to stick out of both ends of the roll, and often has caraway and garlic in it. It comes off the charcoal with black stripes, in the home state of black lager.

Berlin’s currywurst is sliced, drowned in spiced ketchup and eaten standing up with a tiny fork. It needs a pils to cut the sugar.

For a sausage of no fixed address, go by the mustard: wheat beer if it is sweet, pils if it is sharp.`,
  },
  {
    id: 'pairing-fruit-dessert',
    kind: 'pairing',
    title: 'Pour the missing ingredient',
    summary: 'With a fruit dessert, choose the beer that tastes of what is not on the plate.',
    styleIds: ['doppelbock', 'dunkelweizen', 'tripel', 'fruit-lambic'],
    imageKey: 'pairing-fruit-dessert',
    body: `Raspberry beer with raspberry tart sounds like a sure thing, and usually ends with one of them seeming sour and the other artificial. It works better to treat the glass as a sauce, and ask what a pastry chef would add.

Apple pie would like caramel. That is a doppelbock, which tastes of toffee and dark bread crust and has too little bitterness to quarrel with the fruit. A plum cobbler could use some baking spice, and a dunkelweizen arrives with clove and banana bread. Poached pears or a peach galette want honey and a little pepper, which is a fair description of a tripel.

Go easy on the sugar in the dessert if you are making it yourself. A very sweet mouthful makes whatever follows taste thinner and sharper, as anyone knows who has had orange juice after pancakes and syrup.

And the raspberry lambic? Give it to something with no fruit at all. Beside a plain cheesecake or a panna cotta, it is the red swirl on top.`,
  },
] as const satisfies readonly PairingNote[];

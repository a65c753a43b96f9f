import type { DrinkEntry } from './types';

export const WINES: readonly DrinkEntry[] = [
  {
    terms: `red wine, reds, Merlot, Rioja, Tempranillo, Chianti, Sangiovese, Barolo,
      Nebbiolo, Barbera, Montepulciano, Grenache, Garnacha, Côtes du Rhône, Brunello,
      Cabernet Franc, Carmenère, Valpolicella, Nero d’Avola, dry red, vino tinto, glass of red`,
    qualities: ['dark-fruit', 'oak', 'complex'],
    picks: ['flanders-red', 'dubbel', 'quadrupel', 'fruit-lambic', 'baltic-porter'],
  },
  {
    terms: `Cabernet, Cabernet Sauvignon, Cab Sauv, Cab Sav, Malbec, Shiraz, Syrah,
      Zinfandel, Zin, Primitivo, Amarone, Bordeaux, claret, Châteauneuf-du-Pape, Petite Sirah,
      Pinotage, Tannat, Mourvèdre, big red, bold red, Napa Cab, full-bodied red, big red wine,
      bold red wine`,
    qualities: ['dark-fruit', 'heavy', 'complex'],
    picks: ['quadrupel', 'flanders-red', 'dubbel', 'baltic-porter', 'imperial-stout', 'doppelbock'],
  },
  {
    terms: `Pinot Noir, Pinot, Burgundy, Beaujolais, Gamay, Lambrusco, Zweigelt, light red,
      chilled red`,
    qualities: ['red-berry', 'tart', 'oak'],
    picks: ['flanders-red', 'fruit-lambic', 'dubbel', 'biere-de-garde'],
  },
  {
    terms: `white wine, whites, dry white, glass of white, Sauvignon Blanc, Sauv Blanc,
      Sav Blanc, Sauvignon, Sancerre, Albariño, Vinho Verde, Muscadet, Picpoul, Grüner Veltliner,
      Grüner, Verdejo, Assyrtiko, Chablis, Vermentino, Txakoli, Chenin Blanc, dry Riesling`,
    qualities: ['crisp', 'citrus', 'dry'],
    picks: ['saison', 'witbier', 'gose', 'kolsch', 'berliner-weisse', 'gueuze'],
  },
  {
    terms: 'Pinot Grigio, Pinot Gris, Soave, Gavi, Pinot Blanc, spritzer',
    qualities: ['crisp', 'orchard-fruit', 'dry'],
    picks: ['kolsch', 'witbier', 'saison', 'german-pils', 'gose'],
  },
  {
    terms: `Chardonnay, white Burgundy, Viognier, Sémillon, Meursault, oaked Chardonnay,
      oaky Chardonnay, buttery Chardonnay`,
    qualities: ['orchard-fruit', 'honey'],
    picks: ['tripel', 'belgian-blond', 'saison', 'biere-de-garde', 'hefeweizen', 'kolsch'],
  },
  {
    terms: `Riesling, Gewürztraminer, Moscato, Muscat, Torrontés, sweet wine, sweet white,
      sweet white wine, Asti, Vouvray`,
    qualities: ['fruity', 'honey'],
    picks: ['witbier', 'fruit-lambic', 'belgian-blond', 'hefeweizen', 'berliner-weisse', 'tripel'],
  },
  {
    terms: 'rosé, rosé wine, pink wine, White Zinfandel, rosado, frosé',
    qualities: ['red-berry', 'tart', 'crisp'],
    picks: ['fruit-lambic', 'gose', 'berliner-weisse', 'saison', 'witbier', 'flanders-red'],
  },
  {
    terms: `Champagne, Prosecco, Cava, sparkling wine, Crémant, brut, Franciacorta, Sekt,
      champers, French 75, Moët, Veuve Clicquot, Veuve, Dom Pérignon, Bollinger, blanc de blancs,
      English sparkling`,
    qualities: ['fizzy', 'dry'],
    picks: ['gueuze', 'saison', 'tripel', 'berliner-weisse', 'german-pils'],
  },
  {
    terms: `natural wine, natty wine, orange wine, pét-nat, skin-contact wine, skin contact,
      vin jaune, fino, manzanilla, low-intervention wine, biodynamic wine, amber wine, Jura wine,
      dry sherry`,
    qualities: ['funk', 'tart'],
    picks: ['gueuze', 'saison', 'fruit-lambic', 'flanders-red'],
  },
  {
    terms: `port, tawny port, port wine, sherry, Madeira, Marsala, oloroso, amontillado,
      Pedro Ximénez, dessert wine, fortified wine, Sauternes, Tokaji, ice wine, vin santo`,
    qualities: ['dark-fruit', 'warming', 'sweet'],
    picks: [
      'barley-wine',
      'quadrupel',
      'imperial-stout',
      'doppelbock',
      'wee-heavy',
      'baltic-porter',
    ],
  },
  {
    terms: 'wine, vino',
    qualities: ['fruity', 'tart', 'complex'],
    picks: ['flanders-red', 'saison', 'gueuze', 'fruit-lambic', 'tripel', 'dubbel'],
  },
  {
    terms: 'sangria, tinto de verano, kir, kir royale, wine cooler, plum wine, umeshu',
    qualities: ['fruity', 'red-berry'],
    picks: ['fruit-lambic', 'flanders-red', 'witbier', 'berliner-weisse'],
  },
  {
    terms: 'mulled wine, Glühwein, glögg, hot toddy, mulled cider, wassail',
    qualities: ['dark-fruit', 'spicy', 'warming'],
    picks: ['dubbel', 'quadrupel', 'doppelbock', 'wee-heavy', 'dunkelweizen'],
  },
];

import { GAP } from './patterns';

/**
 * Tasks that often mention food, drink or weather without asking for a beer. The classifier
 * receives each list as one concept, so that the task outweighs the dish that it names.
 */
export const OTHER_TASKS = {
  cookingHelp: `
    (?:walk|talk) me through|(?:steps|method|instructions|quantities|marinade|seasoning|ratio) (?:for|of)|(?:oven|internal|what) temp\\w*|instead of (?:eggs?|butter|flour|milk|cream|sugar)|swap for
    (?:can|do|should) i (?:re)?(?:freeze|heat|soak|defrost|marinate|peel|rinse|store)|went wrong|(?:wont|didnt|not) (?:rise|rising|set|thicken)|(?:came|turned|comes) out (?:raw|dry|flat|soggy|dense|tough)|curdled|lumpy|mou?ldy?
    safe to (?:eat|reheat)|out overnight|(?:what|which) (?:sides?|vegetables|herbs|spices|dessert|cheese|cut|oil|flour|toppings?)|(?:dinner|lunch|meal) (?:ideas|plan)|(?:cook|make|bake) with`,
  shopping: `
    (?:order|book|reserve) (?:me|us|a table)|table for|(?:cancel|track|wheres)${GAP}(?:order|parcel|booking)|deliver(?:s|ed)?|courier|in stock|(?:who|does \\w+) (?:sells?|stocks?)|where (?:can|do|to)(?: i)? (?:buy|get|find)
    (?:is|are|still|time)${GAP}(?:open|close|shut)|(?:a?round|near) here|nearby|closest (?:pub|bar|shop|store|brewery)|shopping list|money back|gift card|loyalty card|sold out|flights? to`,
  price: `how much (?:is|are|does|do|for|would|should)|costs?|prices?|so expensive|deals? on|discounts?|going rate|i tip|markup`,
  nutrition: `
    (?:calories|kcal|carbs|protein|sugar|fat|salt|sodium|caffeine|fib(?:er|re))(?: is| are)? (?:in|content)|how many (?:calories|carbs)|macros for|nutrition\\w*|vitamins?|fattening|burn off|lose (?:weight|a|\\d+)|diet plan`,
  cleaning: `
    stain(?:s|ed)?|spil(?:led|t)|(?:out of|off|on|over) (?:my|the|a) (?:\\w+ )?(?:carpet|rug|shirt|jeans|dress|keyboard|laptop|upholstery|tablecloth|suede)|(?:to|i) (?:clean|remove|unclog)|get rid of|descal\\w+|bleach`,
  trivia: `
    who (?:owns|makes|founded|painted|discovered)|what (?:year|date|day|time)|which (?:country|city|state)|(?:oldest|largest|tallest|longest|hottest|biggest)${GAP}(?:in|on earth)|in the world|world record
    comes? from|originate\\w*|invented|founded|(?:a|fun) facts?|(?:is|are) (?:\\w+ ){1,3}(?:made|called|grown)|quiz questions?|rules (?:for|of)`,
  writing: `
    re(?:write|word|phrase)|(?:story|rap|verse|blog|post|tweet|jingle|review|letter|paragraph|article|toast|words) (?:about|for|of|on)|sound (?:more|less)`,
  weatherQuestion: `
    (?:will|does|is) it${GAP}(?:rain|snow|dry|sunny|freeze|clear up|warm enough)|how (?:hot|cold|warm|windy)|chance of|umbrella|pollen|uv index|celsius|fahrenheit`,
  appSupport: `
    (?:this|the|your) app|my (?:data|login|subscription)|(?:delete|export|edit|undo|sync|back up|reset|upload)|notifications?|settings|dark mode|a bug|(?:daily|my) limit|paid version|privacy|customer (?:service|support)`,
  smallTalk: `
    do you (?:like|love|ever|sleep|dream|believe|feel|get|live|eat)|have you ever|(?:hows|whats) your (?:day|name|favou?rite)|who (?:made|built|created|trained) you|about yourself|lets (?:talk|chat|play)|(?:talk|chat) (?:to|with) me|would you rather|real person`,
};

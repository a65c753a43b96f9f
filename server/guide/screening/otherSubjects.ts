/**
 * Things that people ask about and that no beer request needs. The classifier receives each list
 * as one concept, so that "a citrusy aftershave" teaches it about "a smoky eyeshadow".
 */
export const OTHER_SUBJECTS = {
  product: `
    (?:aftershave|cologne for|perfume|fragrance|deodorant|shampoo|conditioner|moisturi[sz]er|serum|sunscreen|foundation|concealer|lipstick|mascara|eyeshadow|eyeliner|makeup|skincare|hair dye|haircut|hairstyle|tattoo|razor)s?
    (?:outfit|dresse?|jacket|coat|jean|trouser|shirt|sneaker|trainer|shoe|handbag|backpack|suitcase|necklace|earring|sunglasse|watche|fabric|yarn)s?
    (?:mattress|carpet|rug|curtain|wallpaper|paint colou?r|varnish|grout|flooring|worktop|countertop|cabinet|lamp|bulb|diffuser|houseplant|fertili[sz]er|compost|detergent)s?
    (?:dishwasher|washing machine|dryer|vacuum|blender|toaster|microwave|air fryer|thermostat|kegerator|compressor|regulator|faucet|knife|knive|skillet|drill|battery|batterie|t[iy]re|brake|gearbox)s?`,
  technology: `
    (?:iphone|android|ipad|macbook|laptop|pc|monitor|keyboard|printer|router|headphone|earbud|speaker|charger|camera|password|account|website|browser|server|database|spreadsheet formula|font|logo|icon|template|slide|pdf)s?
    wifi|bluetooth|vpn|linux|ubuntu|windows 1\\d|macos|my mac|excel|powerpoint|photoshop|javascript|typescript|java|css|html|sql|postgres|docker|npm|git|regex|install\\w*|download\\w*|reboot|instagram|tiktok|facebook|whatsapp|ebay|amazon|etsy`,
  business: `
    (?:invoice|receipt|salary|salarie|wage|pension|loan|interest rate|credit card|credit score|dividend|share price|licen[cs]e|permit|visa|passport|lawsuit|lawyer|contract|lease|trademark|resume|cv|cover letter|business plan|slogan|coupon|voucher|discount code|ticket)s?
    insurance|invest\\w*|inflation|vat|marketing|profit\\w*|revenue|worth (?:anything|much|money)|sell (?:my|them|it)|for sale|opening (?:hours|times)|directions|parking|car park|shipping|delivery fee|phone number|address`,
  paperwork: `
    (?:speech|speeche|eulogy|vow|invitation|itinerary|itinerarie|lesson plan|bio|hashtag|pun|rhyme|costume|excuse|nickname)s?|(?:team|a) name|names? (?:for|ideas)`,
  measurement: `
    dimensions|measurements|(?:size|height|weight|length|volume|price|cost|value) of|how (?:tall|wide|heavy|big|thick|deep)|split (?:an?|the|\\d+)|divided?|multiply|\\d+ (?:times|plus|minus) \\d+|tip on|how many (?:ounces|ml|grams|cups|lit(?:er|re)s|days)`,
  study: `
    (?:equation|integral|derivative|fraction|theorem|molecule|planet|galaxie|empire|dynasty|election|president|prime minister|synonym|anagram|riddle|haiku|limerick|sonnet|lyric|chord|caption|horoscope)s?
    physics|chemistry|biology|geography|grammar|pronounc\\w+|spelling|etymology|population|vote|politics|history of|meaning of|rules of|plot of|the moon|dinosaurs?|in (?:spanish|french|german|italian|japanese|latin)$`,
};

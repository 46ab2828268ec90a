import type { Category } from '../../../../../../contract/catalog';
import type { Sign } from '../../../../../../contract/zodiac';

/** Closes "Things to do": a part for each reader's sun sign to play at this kind of plan. */
export const ROLES: Record<Category, Record<Sign, readonly string[]>> = {
  coffee: {
    aries: [
      '{name} can report on whether the coffee is too hot, since an Aries always finds out first.',
      'Order first, {name}, since an Aries has usually decided before seeing the menu.',
    ],
    taurus: [
      'On the question of cake, defer to {name}, since Taurus is seldom wrong about it.',
      'Let {name} choose the seats, because a Taurus can spot the comfortable chair from the door.',
    ],
    gemini: [
      'Point {name} at the café window, because a Gemini can get a story out of any passer-by.',
      'Ask {name} for three subjects before the coffee cools, an easy task for a Gemini.',
    ],
    cancer: [
      'Cosiness is a Cancer science, so have {name} say what this café gets right.',
      'Ask {name} which drink tastes most like home, as a Cancer always has one.',
    ],
    leo: [
      'If anyone can make a barista’s day, it’s a Leo, so send {name} up.',
      'Give {name} one whole cup’s worth of attention, and watch a Leo make the most of it.',
    ],
    virgo: [
      'Should the table wobble, {name} is the Virgo with the folded napkin for the job.',
      'Ask {name} for the correct way to make coffee, since a Virgo has tested several.',
    ],
    libra: [
      'Allow {name} a full Libra minute at the counter, and admire the eventual choice.',
      'Let {name} pick the prettiest thing on the counter, a decision that a Libra enjoys.',
    ],
    scorpio: [
      'Being a Scorpio, {name} is authorised to end the small talk as soon as the cups land.',
      'Ask {name} what the café is really like, because a Scorpio has already worked it out.',
    ],
    sagittarius: [
      'Whatever is strangest on the coffee menu falls to {name}, on behalf of Sagittarius.',
      'Ask {name} how far from home a coffee has ever been, and expect a Sagittarius travel story.',
    ],
    capricorn: [
      'For a ruling on whether the coffee was worth the money, apply to {name}, the Capricorn.',
      'Ask {name} how this café could make more money, since a Capricorn has probably counted the tables.',
    ],
    aquarius: [
      'Invite {name} to explain how cafés ought to work, as Aquarius generally has a proposal.',
      'Let {name} invent a drink that the menu is missing, with full Aquarius freedom.',
    ],
    pisces: [
      'Any shapes in the foam go to {name}, whose Pisces sun is qualified to read them.',
      'Give {name} the seat with the view, as a Pisces talks best with something to gaze at.',
    ],
  },
  food: {
    aries: [
      '{name} takes the first bite of anything suspicious, that being what Aries is for.',
      'If choosing takes too long, let {name} end the debate with Aries speed.',
    ],
    taurus: [
      'When {name} goes silent over a mouthful, take note, as that is a Taurus five-star review.',
      'Let {name} describe the best meal of the past year, since a Taurus remembers every course.',
    ],
    gemini: [
      'A Gemini wants a taste of everything, so make {name} the advocate for side dishes.',
      'Ask {name} to rename one dish more honestly, a quick job for a Gemini.',
    ],
    cancer: [
      'Checking that everyone has had enough is a Cancer calling, and {name} may answer it.',
      'Ask {name} who cooked the best food of childhood, and a Cancer may give you the recipe.',
    ],
    leo: [
      'Have {name} announce each dish as it appears, with the full Leo sense of occasion.',
      'Let {name} thank whoever cooked, because praise from a Leo can make someone’s week.',
    ],
    virgo: [
      'Anything that needs cutting into exact halves should go to {name} and that Virgo eye.',
      'Ask {name} what one change would improve the dish, as a Virgo already knows.',
    ],
    libra: [
      'Disputes over the last potato go before {name}, who holds the Libra scales.',
      'If anything is shared, let {name} divide it, since a Libra wants it to be fair.',
    ],
    scorpio: [
      'If there’s a secret ingredient, put {name} on the case, since Scorpio can’t leave a mystery.',
      'Ask {name} which food is worth being obsessed with, because a Scorpio likes nothing by halves.',
    ],
    sagittarius: [
      'Ask which dish is worth a journey, and let the Sagittarius in {name} plan the route.',
      'Let {name} point out the least familiar dish, which is where a Sagittarius looks first.',
    ],
    capricorn: [
      'Capricorn plans ahead, so {name} can advise on how much room to leave for pudding.',
      'Leave the arithmetic of the bill to {name}, as a Capricorn finds it relaxing.',
    ],
    aquarius: [
      'As the Aquarius, {name} may propose one unlikely pairing of flavours without being laughed at.',
      'Ask {name} what people might be eating in fifty years, an Aquarius kind of question.',
    ],
    pisces: [
      'Find out what the meal reminds {name} of, because Pisces can travel miles on one smell.',
      'Let {name} choose by mood alone, because a Pisces seldom needs the descriptions.',
    ],
  },
  drinks: {
    aries: [
      '{name} can put that Aries directness to use in catching the bartender’s eye.',
      'Let {name} propose the first toast, since an Aries needs no time to prepare.',
    ],
    taurus: [
      'Snacks are the responsibility of {name}, as no Taurus should have to watch them chosen badly.',
      'Trust {name} to find somewhere to sit, as a Taurus has no interest in standing for hours.',
    ],
    gemini: [
      'A bar is a Gemini’s natural habitat, so rely on {name} to restart any stalled subject.',
      'Ask {name} to invent a better name for the bar, and a Gemini should offer five.',
    ],
    cancer: [
      'Put {name} in charge of the water jug, since Cancer likes to see everyone looked after.',
      'Ask {name} what turns a bar into a favourite, since a Cancer is loyal to places.',
    ],
    leo: [
      'Clear a space among the glasses for one story from {name}, with all the Leo gestures.',
      'Let {name} give a toast to something tiny, with all the Leo grandeur it deserves.',
    ],
    virgo: [
      'Have {name} proofread the drinks list, a treat that few but a Virgo would appreciate.',
      'Ask {name} to find the best alcohol-free choice, because a Virgo reads the whole list.',
    ],
    libra: [
      'For a verdict on the bar’s lighting, consult {name}, who has Libra standards to uphold.',
      'If a friendly argument starts over the glasses, {name} is the Libra to judge it.',
    ],
    scorpio: [
      'Being a Scorpio, {name} should be asked for a reading of the room before you leave the bar.',
      'Let {name} choose the one serious subject of the visit, since a Scorpio has it ready.',
    ],
    sagittarius: [
      'The tall tale slot belongs to {name}, and Sagittarius rules forbid checking facts at the table.',
      'Ask {name} how people say “cheers” elsewhere, as a Sagittarius collects such things.',
    ],
    capricorn: [
      'Listen for the quiet remarks from {name}, as a Capricorn is often the funniest person in the bar.',
      'Put {name} in charge of the time, because a Capricorn knows when the last train goes.',
    ],
    aquarius: [
      'Every bar table needs one wild theory, and {name} is the Aquarius to supply it.',
      'Ask {name} which bar custom should be abolished, and let Aquarius make the case.',
    ],
    pisces: [
      'Let {name} imagine the bar’s previous life, a job made for a Pisces.',
      'Ask {name} what film this bar belongs in, since a Pisces is already watching it.',
    ],
  },
  outdoors: {
    aries: [
      '{name} is the Aries, and therefore the official tester of doubtful puddles and stiff gates.',
      'Let {name} lead the first stretch, as long as that Aries head turns round now and then.',
    ],
    taurus: [
      'For the best place to sit outdoors, follow {name} and that Taurus nose for comfort.',
      'Let {name} call the snack break, because a Taurus knows exactly when it is due.',
    ],
    gemini: [
      'Any signpost or information board should be read aloud by {name}, with Gemini additions.',
      'Ask {name} to name any bird you see, since a Gemini can manage with or without facts.',
    ],
    cancer: [
      'Make {name} the keeper of one small natural souvenir, as Cancer loves a pebble with a past.',
      'Ask {name} which outdoor place felt like home as a child, a favourite Cancer subject.',
    ],
    leo: [
      'Wherever the light is best, pose {name} in it, because a Leo improves a landscape.',
      'Let {name} narrate one minute of the outing as a nature film, in full Leo voice.',
    ],
    virgo: [
      'Small wonders at ground level are assigned to {name}, since Virgo spots what others step over.',
      'Give {name} the map, since a Virgo would be checking it anyway.',
    ],
    libra: [
      'Let {name} declare the finest view of the outing, after due Libra deliberation.',
      'Let {name} frame the one photograph of the outing, using that Libra eye for balance.',
    ],
    scorpio: [
      'Tracks and rustling noises are for {name} to investigate, as the Scorpio on the expedition.',
      'Ask {name} what this place was a century ago, because a Scorpio likes what lies underneath.',
    ],
    sagittarius: [
      'Open air is Sagittarius country, so {name} gets to say what’s probably over the horizon.',
      'Where two marked paths meet, let {name} choose, as a Sagittarius loves an unknown turning.',
    ],
    capricorn: [
      'With a Capricorn along, even a slope counts as a summit, and {name} should claim it.',
      'Let {name} decide when to turn back, since a Capricorn remembers that the return counts too.',
    ],
    aquarius: [
      'Sky watching goes to {name}, who as an Aquarius may have views on the forecast.',
      'Ask {name} how this place could be better for everyone, and Aquarius may redesign it.',
    ],
    pisces: [
      'If you pass any water, give {name} a Pisces minute to stare at it.',
      'Let {name} find a shape in the clouds or the trees, which takes a Pisces no time.',
    ],
  },
  sport: {
    aries: [
      '{name} gets to shout “go”, since an Aries would have gone by then anyway.',
      'Let {name} lead the warm-up, so that the Aries energy has somewhere to go.',
    ],
    taurus: [
      'For a rhythm you can keep up, copy {name}, who has Taurus staying power to draw on.',
      'Let {name} call the rests, because a Taurus takes recovery as seriously as effort.',
    ],
    gemini: [
      'Distraction during the hard part is a Gemini speciality, so call on {name} for it.',
      'Ask {name} for live commentary, which a Gemini can supply even when out of breath.',
    ],
    cancer: [
      'Appoint {name} head of team welfare, as Cancer notices who has forgotten to drink any water.',
      'Let {name} check how everyone is feeling halfway, as a Cancer gets honest answers.',
    ],
    leo: [
      'The victory pose is for {name} to choreograph, and a Leo needs no victory for that.',
      'Put {name} in charge of cheering, since a Leo can make a small effort feel like a final.',
    ],
    virgo: [
      'If anything needs counting or timing, {name} has the Virgo temperament for official records.',
      'Ask {name} for one tip on technique, and hold that Virgo to just the one.',
    ],
    libra: [
      'Matters of sporting fairness go to {name}, a Libra and so a born umpire.',
      'Let {name} find a speed that suits everyone, a Libra’s idea of winning.',
    ],
    scorpio: [
      'Watch {name} for a lesson in concentration, since a Scorpio gives a game everything.',
      'If {name} goes silent mid-session, that is Scorpio concentration and nothing personal.',
    ],
    sagittarius: [
      'Morale rests with {name}, whose Sagittarius sun sincerely believes you are nearly there.',
      'Let {name} tell the story of the worst miss, which a Sagittarius can turn into a triumph.',
    ],
    capricorn: [
      'Give {name} the coach’s speech, as a Capricorn can make any effort sound well planned.',
      'Let {name} set one modest goal for the session, since a Capricorn likes something to tick off.',
    ],
    aquarius: [
      'As the Aquarius, {name} may introduce one training method that science has yet to recognise.',
      'Ask {name} which rule of this sport makes no sense, as an Aquarius has a list.',
    ],
    pisces: [
      'Marks for artistic impression are awarded by {name}, since Pisces cares how a movement feels.',
      'Ask {name} which song suits this speed, because a Pisces moves better to music.',
    ],
  },
  culture: {
    aries: [
      '{name} can be relied on for a five-second review, the Aries contribution to criticism.',
      'Ask {name} for a favourite straight away, since an Aries knows before the experts do.',
    ],
    taurus: [
      'Ask {name} what looks most skilfully made, because Taurus respects a thing that took ages.',
      'When {name} wants longer with something, allow it, because a Taurus enjoys things slowly.',
    ],
    gemini: [
      'Programme notes and small print go to {name}, a Gemini who can extract the gossip.',
      'Let {name} think of a better title for what you see, a Gemini’s kind of game.',
    ],
    cancer: [
      'For the human story behind the work, turn to {name}, as Cancer always wonders about the family.',
      'Ask {name} what memory the work brings back, as a Cancer is seldom without one.',
    ],
    leo: [
      'Have {name} identify the star of the show, as a Leo knows one on sight.',
      'Ask {name} how the ending could be grander, since a Leo has a feel for a finale.',
    ],
    virgo: [
      'If the makers slipped up anywhere, {name} has the Virgo eye to find it and forgive it.',
      'Ask {name} for the smallest detail worth seeing, and a Virgo can point straight to it.',
    ],
    libra: [
      'Questions of beauty are referred to {name}, since Libra has held that post for centuries.',
      'Let {name} defend the part you liked least, because a Libra can find its good side.',
    ],
    scorpio: [
      'Being a Scorpio, {name} is responsible for working out what it’s all really about.',
      'Ask {name} which part was the most unsettling, since that is often a Scorpio’s favourite.',
    ],
    sagittarius: [
      'Let {name} connect what you see to the meaning of life, a short hop for Sagittarius.',
      'Ask {name} where the work makes a Sagittarius want to travel next.',
    ],
    capricorn: [
      'Whether any of it lasts a century is for {name} to judge, with Capricorn patience.',
      'Ask {name} how long it all took to make, as a Capricorn respects the hours.',
    ],
    aquarius: [
      'The minority opinion is reserved for {name}, as an Aquarius would hate to join the reviewers.',
      'Let {name} pick the strangest thing on offer, and hear the Aquarius defence of it.',
    ],
    pisces: [
      'Notice where {name} drifts off into the work, since Pisces tends to find the good part.',
      'Give {name} a minute before asking for an opinion, since a Pisces feels it first.',
    ],
  },
  music: {
    aries: [
      '{name} should start the applause, as somebody must and an Aries hates to wait.',
      'Ask {name} which moment had the most energy, because an Aries feels it in the feet.',
    ],
    taurus: [
      'Take it from {name} which moment sounded richest, because Taurus listens with the whole body.',
      'Let {name} choose where you listen from, as a Taurus cares about both sound and comfort.',
    ],
    gemini: [
      'Catching the words is a job for {name}, and a Gemini can invent any that go missing.',
      'Ask {name} what each piece sounds a bit like, and a Gemini can connect it to anything.',
    ],
    cancer: [
      'Leave {name} to choose the tune most likely to cause nostalgia, a Cancer area of expertise.',
      'Ask {name} what music played at home years ago, since a Cancer still knows every word.',
    ],
    leo: [
      'Any cheering should be led by {name}, since a Leo knows what a performer needs.',
      'Ask {name} which performer has the most presence, a matter on which Leo is the authority.',
    ],
    virgo: [
      'Ask {name} who the unsung musician is, as Virgo always notices the one doing the work.',
      'Ask {name} about the smallest detail in the music, as a Virgo hears every one.',
    ],
    libra: [
      'Harmonies are Libra business, so {name} gets to nominate the loveliest one you hear.',
      'Ask {name} which musicians listen to each other best, as a Libra notices good partners.',
    ],
    scorpio: [
      'The darkest piece of music you hear belongs to {name}, by long-standing Scorpio right.',
      'Ask {name} which piece went deepest, but give a Scorpio until the end to answer.',
    ],
    sagittarius: [
      'If joining in is invited, look to {name} for some unembarrassed Sagittarius volume.',
      'Let {name} guess where in the world each tune began, with Sagittarius confidence.',
    ],
    capricorn: [
      'Watch for one tapping foot from {name}, which in a Capricorn amounts to a standing ovation.',
      'Ask {name} who has practised hardest, because a Capricorn can hear the years.',
    ],
    aquarius: [
      'As the Aquarius, {name} has the honour of inventing a genre for what you’re hearing.',
      'Ask {name} for the oddest sound of the set, which an Aquarius has probably enjoyed most.',
    ],
    pisces: [
      'Have {name} tell you what colour the music is, a fair question for a Pisces.',
      'If {name} listens with closed eyes, that is a Pisces paying full attention.',
    ],
  },
  games: {
    aries: [
      '{name} is the Aries at the table, and owes everyone at least one reckless move.',
      'Let {name} take the first turn, which saves an Aries the pain of waiting.',
    ],
    taurus: [
      'Anything that needs guarding can go to {name}, since a Taurus parts with nothing cheaply.',
      'Give {name} time to think, because a Taurus moves once and means it.',
    ],
    gemini: [
      'Table talk is licensed to {name}, though advice from a Gemini opponent deserves a second look.',
      'Let {name} explain the rules, since a Gemini can make even those entertaining.',
    ],
    cancer: [
      'Consoling the defeated falls to {name}, as Cancer can do it even while winning.',
      'Ask {name} which game the family played, as a Cancer still follows those rules.',
    ],
    leo: [
      'Any big reveal should be performed by {name}, with a pause of Leo proportions.',
      'If {name} wins, allow one victory speech, and a Leo should applaud yours just as loudly.',
    ],
    virgo: [
      'Hand the scoring to {name}, because a Virgo would only be checking it anyway.',
      'When a rule is in doubt, ask {name}, since a Virgo has read the small print.',
    ],
    libra: [
      'If the game needs a peace treaty, {name} has the Libra charm to negotiate one.',
      'Let {name} decide the turn order, because nobody argues with Libra fairness.',
    ],
    scorpio: [
      'Watch {name} for signs of a bluff, and expect a Scorpio to have planted false ones.',
      'Ask {name} afterwards what the real plan was, as a Scorpio never says during the game.',
    ],
    sagittarius: [
      'Whatever depends on pure luck, give to {name}, as Sagittarius is on good terms with it.',
      'Expect one enormous gamble from {name}, since a Sagittarius prefers a story to a win.',
    ],
    capricorn: [
      'When the game ends, have {name} reveal the long-term plan that every Capricorn denies having.',
      'Make {name} the banker or the timekeeper, jobs that a Capricorn secretly enjoys.',
    ],
    aquarius: [
      'Count on {name} for a move the inventors never considered, in the best Aquarius tradition.',
      'Let {name} change one rule for one round, as an Aquarius experiment.',
    ],
    pisces: [
      'Let {name} play one turn on Pisces intuition alone, and see how annoyingly well it goes.',
      'Ask {name} to give the game a plot, because a Pisces has already imagined the characters.',
    ],
  },
  learning: {
    aries: [
      '{name} has the Aries hand, which is the one to raise when volunteers are wanted.',
      'Let {name} try it first, since an Aries learns fastest from a cheerful mistake.',
    ],
    taurus: [
      'If you need something shown again slowly, {name} can ask with unshakeable Taurus calm.',
      'Copy {name} in practising one step until it sticks, which is the Taurus method.',
    ],
    gemini: [
      'Collecting the best stray fact of the lesson is a Gemini errand, so send {name}.',
      'Ask {name} to sum up the lesson in one line, an easy job for a Gemini.',
    ],
    cancer: [
      'Encouragement is entrusted to {name}, since Cancer remembers how it felt to be new at school.',
      'Tell {name} if you feel lost, because a Cancer never makes anyone feel slow.',
    ],
    leo: [
      'Should anything need presenting to the class, you have {name}, and Leo has been waiting.',
      'Show {name} your first attempt, as a Leo can find something to applaud in anything.',
    ],
    virgo: [
      'The notes worth copying are likely to belong to {name}, if Virgo deserves its reputation.',
      'If you miss a step, ask {name}, since a Virgo has them all in order.',
    ],
    libra: [
      'Have {name} put the other side of whatever you’re taught, as Libra can always see it.',
      'Work through the hard part with {name}, because a Libra thinks best with a partner.',
    ],
    scorpio: [
      'Being a Scorpio, {name} should find out what the beginners’ version is leaving out.',
      'Ask {name} which part deserves a closer look, as a Scorpio has already started digging.',
    ],
    sagittarius: [
      'The enormous question just before the end is a Sagittarius privilege, and {name} holds it.',
      'Ask {name} where this skill could take you, and a Sagittarius may name a country.',
    ],
    capricorn: [
      'Ask {name} what getting good at this would take, and enjoy the Capricorn five-year plan.',
      'Let {name} choose one thing to practise afterwards, since a Capricorn likes homework with a purpose.',
    ],
    aquarius: [
      'As the Aquarius, {name} is entitled to ask once why it’s done that way at all.',
      'Watch {name} for a different method, because an Aquarius seldom uses the one provided.',
    ],
    pisces: [
      'When an idea won’t stick, get {name} to turn it into a picture, the Pisces way.',
      'Ask {name} how it feels when it goes right, as a Pisces learns by that.',
    ],
  },
  wellness: {
    aries: [
      '{name} faces the great Aries challenge of an activity that can’t be won.',
      'Let {name} choose the gentlest option for once, a daring move for an Aries.',
    ],
    taurus: [
      'Take your lead on resting from {name}, since Taurus regards it as a serious discipline.',
      'Ask {name} for the best way to get comfortable, which a Taurus has studied for years.',
    ],
    gemini: [
      'Afterwards, request a list of everything {name} thought about, which for a Gemini may run long.',
      'Promise {name} a chat afterwards, and a Gemini can enjoy the silence until then.',
    ],
    cancer: [
      'For once {name} is excused from looking after everyone, however much Cancer may protest.',
      'Let {name} pick the cosiest spot, since a Cancer relaxes once it feels like a nest.',
    ],
    leo: [
      'A Leo stretches like a cat in the sun, and {name} should feel free to demonstrate.',
      'Remind {name} that nobody is watching, which for once is good news for a Leo.',
    ],
    virgo: [
      'Grant {name} formal permission to relax incorrectly, as a Virgo may want it in writing.',
      'Ask {name} afterwards what helped most, because a Virgo notices exactly what changed.',
    ],
    libra: [
      'Anything involving balance is Libra’s home ground, though {name} is still allowed to wobble.',
      'Let {name} choose a spot without consulting anyone, a small holiday for a Libra.',
    ],
    scorpio: [
      'Leave {name} to go as deep into the calm as a Scorpio likes, undisturbed.',
      'Allow {name} a few silent minutes at the end, as a Scorpio comes back slowly.',
    ],
    sagittarius: [
      'Staying still is a new adventure for a Sagittarius, so ask {name} afterwards how it went.',
      'If {name} gets the giggles, count it as a Sagittarius breathing exercise.',
    ],
    capricorn: [
      'If it helps, {name} may count this rest as an achievement for Capricorn purposes.',
      'Tell {name} that emails can wait, since a Capricorn needs the time off made official.',
    ],
    aquarius: [
      'Let {name} treat the session as research, and hear the Aquarius findings at the end.',
      'Ask {name} afterwards why any of it works, and enjoy the Aquarius theory.',
    ],
    pisces: [
      'Someone may need to call {name} back to the room, as Pisces floats off easily.',
      'Ask {name} for one word to describe the calm, because a Pisces knows several kinds.',
    ],
  },
  volunteering: {
    aries: [
      '{name} can start the job everyone is standing around, which is Aries at its best.',
      'When the organiser asks for a volunteer, expect {name} to have an Aries hand up already.',
    ],
    taurus: [
      'The long, steady task suits {name}, since a Taurus is still going after the novelty has gone home.',
      'Let {name} set the working speed, because a Taurus picks one that lasts.',
    ],
    gemini: [
      'Messages between helpers should travel by {name}, as a Gemini gets to know everyone anyway.',
      'Send {name} to ask the questions, since a Gemini returns with the answers and three new friends.',
    ],
    cancer: [
      'Trust {name} to spot the helper who needs a sit-down, as Cancer is good at that.',
      'Let {name} welcome anyone who arrives late, as a Cancer hates to see people left out.',
    ],
    leo: [
      'When the team flags, deploy {name}, because Leo praise can get another hour out of anybody.',
      'Ask {name} to thank the organiser for you both, which a Leo does beautifully.',
    ],
    virgo: [
      'If something needs sorting or labelling, it would be unkind to keep {name}, a Virgo, from it.',
      'Ask {name} for the quickest way to do the task, as a Virgo finds it within minutes.',
    ],
    libra: [
      'Any asking of favours goes to {name}, since people enjoy saying yes to a Libra.',
      'Let {name} share out the jobs, since a Libra sees that nobody gets all the dull ones.',
    ],
    scorpio: [
      'The corner nobody wants to tackle may appeal to {name}, as Scorpio loves a transformation.',
      'Ask {name} what the cause needs most, because a Scorpio looks for the root of a problem.',
    ],
    sagittarius: [
      'Halfway through the work, have {name} remind you why it matters, with Sagittarius conviction.',
      'Give {name} the job with the most walking, as a Sagittarius dislikes staying in one place.',
    ],
    capricorn: [
      'Don’t be surprised if other helpers assume {name} is in charge, a common Capricorn hazard.',
      'Ask {name} to count what you have done, since a Capricorn likes a visible result.',
    ],
    aquarius: [
      'Good causes are Aquarius territory, so hear {name} out on how to fix the whole problem.',
      'Let {name} suggest one improvement at the end, and keep the other Aquarius ideas for later.',
    ],
    pisces: [
      'If anyone there needs listening to, {name} has the Pisces ear for it.',
      'Ask {name} who this work helps, because a Pisces can picture the very person.',
    ],
  },
  date: {
    aries: [
      '{name} may ask the bold question of the date, since an Aries would burst otherwise.',
      'Let {name} make the first small decision of the date, since an Aries relaxes by acting.',
    ],
    taurus: [
      'Let {name} point out the nicest thing in sight, as Taurus knows how to savour a date.',
      'Leave one part of the date unhurried for {name}, as a Taurus warms up slowly.',
    ],
    gemini: [
      'Count the subjects {name} opens, because with a Gemini a high number is a compliment.',
      'Offer {name} a playful argument about nothing, which is how a Gemini likes to flirt.',
    ],
    cancer: [
      'Should {name} keep asking whether you are warm enough, that is a Cancer form of flattery.',
      'Ask {name} about a treasured object, because a Cancer tells the real stories through things.',
    ],
    leo: [
      'The first compliment of the date goes to {name}, and a Leo repays with interest.',
      'Ask {name} about a proud moment, and listen the way a Leo hopes you might.',
    ],
    virgo: [
      'Look out for {name} fixing some tiny inconvenience, which is how a Virgo writes poetry.',
      'Thank {name} for one small, thoughtful thing, since a Virgo assumes that those go unnoticed.',
    ],
    libra: [
      'Invite one entirely selfish preference from {name}, since Libra may be too charming to volunteer it.',
      'Give {name} a choice of just two options, and a Libra can enjoy the date in peace.',
    ],
    scorpio: [
      'Being a Scorpio, {name} may ask one searching question, on the understanding that passing is allowed.',
      'Give {name} one honest answer where a polite one would do, as a Scorpio values that most.',
    ],
    sagittarius: [
      'Ask {name} where this date would be with a free plane ticket, and watch Sagittarius light up.',
      'Ask {name} about a trip that went wrong, since a Sagittarius is most charming in a disaster.',
    ],
    capricorn: [
      'Try to make {name} laugh out loud, as a Capricorn laugh is properly earned.',
      'Ask {name} about anything except work, and meet the Capricorn that colleagues never see.',
    ],
    aquarius: [
      'As the Aquarius, {name} may abolish one tiresome dating convention for as long as this lasts.',
      'Ask {name} about an unusual interest, because to an Aquarius real curiosity is a compliment.',
    ],
    pisces: [
      'Have {name} choose the soundtrack for this date, as a Pisces is probably hearing one already.',
      'Ask {name} about a favourite daydream, and take the Pisces answer seriously.',
    ],
  },
  other: {
    aries: [
      '{name} goes first at whatever this turns out to involve, as an Aries usually does.',
      'If nobody knows how to begin, look to {name}, since an Aries never needs to know.',
    ],
    taurus: [
      'However odd the plan gets, {name} can find the comfortable way to do it, like any Taurus.',
      'Let {name} decide when it is time for a break, a Taurus skill at any event.',
    ],
    gemini: [
      'Explaining this plan to curious strangers is a job for {name} and that Gemini fluency.',
      'Send {name} to find out what happens next, as a Gemini enjoys asking.',
    ],
    cancer: [
      'Give {name} ten minutes, and Cancer can make even an unfamiliar setting feel like home.',
      'Let {name} choose a small thing to remember this by, because a Cancer likes a keepsake.',
    ],
    leo: [
      'An unusual plan needs a master of ceremonies, and {name} has the Leo qualifications.',
      'Ask {name} to give this outing a title, and expect something of Leo size.',
    ],
    virgo: [
      'If this plan comes with instructions, {name} is the Virgo who might really read them.',
      'If something is missing, ask {name}, since a Virgo may well have packed a spare.',
    ],
    libra: [
      'Where nobody knows the etiquette, follow {name}, since a Libra has a feel for it.',
      'Leave any introductions to {name}, because a Libra makes them painless.',
    ],
    scorpio: [
      'Have {name} work out what’s going on behind the scenes, a Scorpio’s favourite part of anything.',
      'Ask {name} at the end what everyone else missed, as a Scorpio has been watching.',
    ],
    sagittarius: [
      'A plan that defies description is a Sagittarius holiday, so let {name} set the tone.',
      'If the plan changes, ask {name} for the bright side, which a Sagittarius finds first.',
    ],
    capricorn: [
      'Should things turn shapeless, {name} can produce a Capricorn agenda at short notice.',
      'Let {name} keep track of the time, so that the Capricorn can relax about it.',
    ],
    aquarius: [
      'Anything filed under “other” belongs to Aquarius, which makes {name} your local guide.',
      'Ask {name} how to make this plan even more unusual, an Aquarius speciality.',
    ],
    pisces: [
      'When the plan goes off script, follow {name}, since Pisces never had the script.',
      'Ask {name} to describe the atmosphere, since a Pisces picks it up before anyone.',
    ],
  },
};

/** Stands in for both parts when the two share a sun sign. */
export const TWIN_ROLES: Record<Category, string> = {
  coffee:
    'You share the sign of {sign}, so see whether it stretches to taking your coffee the same way. Any difference in your orders is clearly down to upbringing.',
  food: 'With the sun in {sign} twice at one table, guess what the other would choose for a birthday meal. The stars accept credit for correct answers only.',
  drinks:
    'You both answer to {sign}, so use the time at the bar to defend its most maligned trait. Then settle which of you is the more typical specimen.',
  outdoors:
    'As you share a sun in {sign}, keep a lookout for the tree or cloud that best represents it. You should in theory both point at the same one.',
  sport:
    'You are both {sign}, which gives you a team name without a meeting. Work out what that team would be famous for, and its usual excuse.',
  culture:
    'Since you both have the sun in {sign}, look for a character or work that plainly shares your sign. Be ready to support your choice with evidence.',
  music:
    'With {sign} in common, listen out for a piece that could serve as its anthem. It takes both of your votes to make that official.',
  games:
    'This is {sign} against {sign}, so you may recognise every trick from the inside. Whoever loses can still claim a victory for the sign as a whole.',
  learning:
    'Two pupils born under {sign} make a tidy little experiment. See whether you get stuck in the same place, and whether you hide it the same way.',
  wellness:
    'You both have {sign} suns, so compare what it takes for each of you to switch off. One of you may have found a method the other can borrow.',
  volunteering:
    'The cause is getting a double helping of {sign} from you two. Notice whether you both reach for the same job, and which one you both avoid.',
  date: 'You are each on a date with a fellow {sign}, so the usual excuses won’t work. Trade the trait you’re proudest of for the one you’re still working on.',
  other:
    'It figures that a plan this hard to classify drew two people born under {sign}. Decide which of the sign’s famous traits is to blame for that.',
};

import type { Category } from '../../../../../../contract/catalog';
import type { Sign } from '../../../../../../contract/zodiac';

/**
 * Closes "Things to do": a part for each reader's sun sign to play at this kind of plan.
 * The one who is named reads it too, so it speaks of them or to them, and never tells "you" what to do with them.
 */
export const ROLES: Record<Category, Record<Sign, readonly string[]>> = {
  coffee: {
    aries: [
      '{name} can report on whether the coffee is too hot, since an Aries always finds out first.',
      'Order first, {name}, since an Aries has usually decided before seeing the menu.',
    ],
    taurus: [
      'On the question of cake, {name} has the last word, since Taurus is seldom wrong about it.',
      'Choose the seats, {name}, because a Taurus can spot the comfortable chair from the door.',
    ],
    gemini: [
      'The café window goes to {name}, because a Gemini can get a story out of any passer-by.',
      '{name}, bring up three subjects before the coffee cools, an easy task for a Gemini.',
    ],
    cancer: [
      'Cosiness is a Cancer science, so {name} gets to say what this café does right.',
      '{name}, say which drink tastes most like home, as a Cancer always has one.',
    ],
    leo: [
      'If anyone can make a barista’s day, it’s a Leo, so {name} does the ordering.',
      'You get one whole cup’s worth of attention, {name}, which a Leo knows how to use.',
    ],
    virgo: [
      'Should the table wobble, {name} is the Virgo with the folded napkin for the job.',
      '{name}, explain the correct way to make coffee, since a Virgo has tested several.',
    ],
    libra: [
      'At the counter, {name} is allowed a full Libra minute, and the choice should be worth it.',
      'Pick the prettiest thing on the counter, {name}, a decision that a Libra enjoys.',
    ],
    scorpio: [
      'Being a Scorpio, {name} is authorised to end the small talk as soon as the cups land.',
      '{name}, reveal what the café is really like, because a Scorpio has already worked it out.',
    ],
    sagittarius: [
      'Whatever is strangest on the coffee menu falls to {name}, on behalf of Sagittarius.',
      'Your farthest coffee from home, {name}, sounds like the start of a Sagittarius travel story.',
    ],
    capricorn: [
      'Whether the coffee was worth the money is for {name}, the Capricorn, to rule.',
      '{name}, say how this café could earn more, since a Capricorn has probably counted the tables.',
    ],
    aquarius: [
      'How cafés ought to work is for {name} to explain, as Aquarius generally has a proposal.',
      'Invent a drink that the menu is missing, {name}, with full Aquarius freedom.',
    ],
    pisces: [
      'Any shapes in the foam go to {name}, whose Pisces sun is qualified to read them.',
      'Take the seat with the view, {name}, as a Pisces talks best with something to gaze at.',
    ],
  },
  food: {
    aries: [
      '{name} takes the first bite of anything suspicious, that being what Aries is for.',
      'If choosing takes too long, {name}, end the debate with Aries speed.',
    ],
    taurus: [
      'If {name} goes silent over a mouthful, the cook has earned a Taurus five-star review.',
      '{name}, describe your best meal of the past year, since a Taurus remembers every course.',
    ],
    gemini: [
      'A Gemini wants a taste of everything, which makes {name} the advocate for side dishes.',
      'Rename one dish more honestly, {name}, a quick job for a Gemini.',
    ],
    cancer: [
      'Checking that everyone has had enough is a Cancer calling, and {name} may answer it.',
      '{name}, say who cooked the best food of your childhood, with the recipe if Cancer permits.',
    ],
    leo: [
      'Each dish may be announced by {name}, with the full Leo sense of occasion.',
      'Thank whoever cooked, {name}, because praise from a Leo can make someone’s week.',
    ],
    virgo: [
      'Anything that needs cutting into exact halves should go to {name} and that Virgo eye.',
      '{name}, share the one change that would improve the dish, as a Virgo already knows it.',
    ],
    libra: [
      'Disputes over the last potato go before {name}, who holds the Libra scales.',
      'If anything is shared, {name}, you divide it, since a Libra wants it to be fair.',
    ],
    scorpio: [
      'If there’s a secret ingredient, {name} is on the case, since Scorpio can’t leave a mystery.',
      '{name}, confess which food is worth an obsession, because a Scorpio likes nothing by halves.',
    ],
    sagittarius: [
      'If any dish is worth a journey, the Sagittarius in {name} can plan the route.',
      'Point out the least familiar dish, {name}, since that is where a Sagittarius looks first.',
    ],
    capricorn: [
      'Capricorn plans ahead, so {name} can advise on how much room to leave for pudding.',
      'The arithmetic of the bill is yours, {name}, as a Capricorn finds it relaxing.',
    ],
    aquarius: [
      'As the Aquarius, {name} may propose one unlikely pairing of flavours without being laughed at.',
      '{name}, predict what people might be eating in fifty years, an Aquarius kind of question.',
    ],
    pisces: [
      'The meal may remind {name} of somewhere, because Pisces can travel miles on one smell.',
      'Choose by mood alone, {name}, because a Pisces seldom needs the descriptions.',
    ],
  },
  drinks: {
    aries: [
      '{name} can put that Aries directness to use in catching the bartender’s eye.',
      'Propose the first toast, {name}, since an Aries needs no time to prepare.',
    ],
    taurus: [
      'Snacks are the responsibility of {name}, as no Taurus should have to watch them chosen badly.',
      '{name}, find somewhere to sit, as a Taurus has no interest in standing for hours.',
    ],
    gemini: [
      'A bar is a Gemini’s natural habitat, so any stalled subject is for {name} to restart.',
      'Rename the bar, {name}, and as a Gemini feel free to offer five options.',
    ],
    cancer: [
      'The water jug is safe with {name}, since Cancer likes to see everyone looked after.',
      '{name}, explain what turns a bar into a favourite, since a Cancer is loyal to places.',
    ],
    leo: [
      'One story from {name} may need a space cleared among the glasses, for the Leo gestures.',
      'Toast something tiny, {name}, with all the Leo grandeur that it deserves.',
    ],
    virgo: [
      'Proofreading the drinks list falls to {name}, a treat that few but a Virgo would appreciate.',
      '{name}, find the best alcohol-free choice, because a Virgo reads the whole list.',
    ],
    libra: [
      'The verdict on the bar’s lighting comes from {name}, who has Libra standards to uphold.',
      'If a friendly argument starts over the glasses, {name} is the Libra to judge it.',
    ],
    scorpio: [
      'Being a Scorpio, {name} should give a reading of the room before you leave the bar.',
      'Choose the one serious subject of the visit, {name}, since a Scorpio has it ready.',
    ],
    sagittarius: [
      'The tall tale slot belongs to {name}, and Sagittarius rules forbid checking facts at the table.',
      '{name}, teach the table how people say “cheers” elsewhere, as a Sagittarius collects such things.',
    ],
    capricorn: [
      'The quiet remarks are left to {name}, as a Capricorn is often the funniest person in the bar.',
      'Keep an eye on the time, {name}, because a Capricorn knows when the last train goes.',
    ],
    aquarius: [
      'Every bar table needs one wild theory, and {name} is the Aquarius to supply it.',
      '{name}, choose one bar custom to abolish, and make the Aquarius case against it.',
    ],
    pisces: [
      'Imagining the bar’s previous life falls to {name}, a job made for a Pisces.',
      '{name}, say what film this bar belongs in, since a Pisces is already watching it.',
    ],
  },
  outdoors: {
    aries: [
      '{name} is the Aries, and therefore the official tester of doubtful puddles and stiff gates.',
      'Lead the first stretch, {name}, as long as that Aries head turns round now and then.',
    ],
    taurus: [
      'The best place to sit outdoors is wherever {name} stops, given that Taurus nose for comfort.',
      'You call the snack break, {name}, because a Taurus knows exactly when it is due.',
    ],
    gemini: [
      'Any signpost or information board should be read aloud by {name}, with Gemini additions.',
      '{name}, identify any bird you see, since a Gemini can manage with or without facts.',
    ],
    cancer: [
      'One small natural souvenir may go home with {name}, as Cancer loves a pebble with a past.',
      '{name}, describe an outdoor place that felt like home when you were small, a favourite Cancer subject.',
    ],
    leo: [
      'Wherever the light is best, {name} should stand in it, because a Leo improves a landscape.',
      'Narrate one minute of the outing as a nature film, {name}, in full Leo voice.',
    ],
    virgo: [
      'Small wonders at ground level are assigned to {name}, since Virgo spots what others step over.',
      'Take the map, {name}, since a Virgo would be checking it anyway.',
    ],
    libra: [
      'The finest view of the outing is for {name} to declare, after due Libra deliberation.',
      'Frame the one photograph of the outing, {name}, using that Libra eye for balance.',
    ],
    scorpio: [
      'Tracks and rustling noises are for {name} to investigate, as the Scorpio on the expedition.',
      '{name}, guess what this place was a century ago, because a Scorpio likes what lies underneath.',
    ],
    sagittarius: [
      'Open air is Sagittarius country, so {name} gets to say what’s probably over the horizon.',
      'Where two marked paths meet, {name}, you choose, as a Sagittarius loves an unknown turning.',
    ],
    capricorn: [
      'With a Capricorn along, even a slope counts as a summit, and {name} should claim it.',
      'Say when to turn back, {name}, since a Capricorn remembers that the return counts too.',
    ],
    aquarius: [
      'Sky watching goes to {name}, who as an Aquarius may have views on the forecast.',
      '{name}, redesign this place so that it works better for everyone, as Aquarius would anyway.',
    ],
    pisces: [
      'If you pass any water, {name} is owed a Pisces minute to stare at it.',
      'Find a shape in the clouds or the trees, {name}, which takes a Pisces no time.',
    ],
  },
  sport: {
    aries: [
      '{name} gets to shout “go”, since an Aries would have gone by then anyway.',
      'Lead the warm-up, {name}, so that the Aries energy has somewhere to go.',
    ],
    taurus: [
      'The rhythm is best set by {name}, who has Taurus staying power to draw on.',
      'You call the rests, {name}, because a Taurus takes recovery as seriously as effort.',
    ],
    gemini: [
      'Distraction during the hard part is a Gemini speciality, so {name} is on duty then.',
      '{name}, provide the live commentary, which a Gemini can do even when out of breath.',
    ],
    cancer: [
      'Team welfare is run by {name}, as Cancer notices who has forgotten to drink any water.',
      'Check how everyone is feeling halfway, {name}, as a Cancer gets honest answers.',
    ],
    leo: [
      'The victory pose is for {name} to choreograph, and a Leo needs no victory for that.',
      'You do the cheering, {name}, since a Leo can make a small effort feel like a final.',
    ],
    virgo: [
      'If anything needs counting or timing, {name} has the Virgo temperament for official records.',
      'Offer one tip on technique, {name}, and by a great Virgo effort stop at one.',
    ],
    libra: [
      'Matters of sporting fairness go to {name}, a Libra and so a born umpire.',
      'Find a speed that suits everyone, {name}, which is a Libra’s idea of winning.',
    ],
    scorpio: [
      'The lesson in concentration comes from {name}, since a Scorpio gives a game everything.',
      'If {name} goes silent mid-session, that is Scorpio concentration and nothing personal.',
    ],
    sagittarius: [
      'Morale rests with {name}, whose Sagittarius sun sincerely believes you are nearly there.',
      '{name}, tell the story of the worst miss, which a Sagittarius can turn into a triumph.',
    ],
    capricorn: [
      'The coach’s speech goes to {name}, as a Capricorn can make any effort sound well planned.',
      'Set one modest goal for the session, {name}, since a Capricorn likes something to tick off.',
    ],
    aquarius: [
      'As the Aquarius, {name} may introduce one training method that science has yet to recognise.',
      '{name}, say which rule of this sport makes no sense, as an Aquarius has a list.',
    ],
    pisces: [
      'Marks for artistic impression are awarded by {name}, since Pisces cares how a movement feels.',
      'Choose the song that suits this speed, {name}, because a Pisces moves better to music.',
    ],
  },
  culture: {
    aries: [
      '{name} can be relied on for a five-second review, the Aries contribution to criticism.',
      'Pick a favourite straight away, {name}, since an Aries knows before the experts do.',
    ],
    taurus: [
      'The prize for craft is awarded by {name}, because Taurus respects a thing that took ages.',
      'Stay longer with whatever you like best, {name}, because a Taurus enjoys things slowly.',
    ],
    gemini: [
      'Programme notes and small print go to {name}, a Gemini who can extract the gossip.',
      '{name}, think of a better title for what you see, a Gemini’s kind of game.',
    ],
    cancer: [
      'The story behind the work is for {name} to find, as Cancer always wonders about the family.',
      '{name}, share a memory that the work brings back, as a Cancer is seldom without one.',
    ],
    leo: [
      'The star of the show is chosen by {name}, as a Leo knows one on sight.',
      '{name}, suggest a grander ending, since a Leo has a feel for a finale.',
    ],
    virgo: [
      'If the makers slipped up anywhere, {name} has the Virgo eye to find it and forgive it.',
      'Point out the smallest detail worth seeing, {name}, as a Virgo has already found it.',
    ],
    libra: [
      'Questions of beauty are referred to {name}, since Libra has held that post for centuries.',
      '{name}, defend the least popular part, because a Libra can find its good side.',
    ],
    scorpio: [
      'Being a Scorpio, {name} is responsible for working out what it’s all really about.',
      '{name}, say which part was the most unsettling, since that is often a Scorpio’s favourite.',
    ],
    sagittarius: [
      'From here to the meaning of life is a short Sagittarius hop, and {name} may take it.',
      '{name}, say where the work makes a Sagittarius want to travel next.',
    ],
    capricorn: [
      'Whether any of it lasts a century is for {name} to judge, with Capricorn patience.',
      'Estimate how long it all took to make, {name}, as a Capricorn respects the hours.',
    ],
    aquarius: [
      'The minority opinion is reserved for {name}, as an Aquarius would hate to join the reviewers.',
      'Pick the strangest thing on offer, {name}, and give the Aquarius defence of it.',
    ],
    pisces: [
      'Wherever {name} drifts off into the work is worth a second look, since Pisces finds the good part.',
      'Take a minute before giving your opinion, {name}, since a Pisces feels it first.',
    ],
  },
  music: {
    aries: [
      '{name} should start the applause, as somebody must and an Aries hates to wait.',
      '{name}, say which moment had the most energy, because an Aries feels it in the feet.',
    ],
    taurus: [
      'The richest sound is for {name} to pick, because Taurus listens with the whole body.',
      'Choose the spot to listen from, {name}, as a Taurus cares about both sound and comfort.',
    ],
    gemini: [
      'Catching the words is a job for {name}, and a Gemini can invent any that go missing.',
      '{name}, say what each piece reminds you of, since a Gemini can connect it to anything.',
    ],
    cancer: [
      'The most nostalgic tune is for {name} to choose, that being a Cancer area of expertise.',
      '{name}, recall what played at home years ago, since a Cancer still knows every word.',
    ],
    leo: [
      'Any cheering should be led by {name}, since a Leo knows what a performer needs.',
      '{name}, decide which performer has the most presence, a matter on which Leo is the authority.',
    ],
    virgo: [
      'The unsung musician has a fan in {name}, as Virgo always notices the one doing the work.',
      'Point out one tiny detail in the music, {name}, as a Virgo hears them all.',
    ],
    libra: [
      'Harmonies are Libra business, so {name} gets to nominate the loveliest one you hear.',
      '{name}, spot which musicians listen to each other best, as a Libra notices good partners.',
    ],
    scorpio: [
      'The darkest piece of music you hear belongs to {name}, by long-standing Scorpio right.',
      'Say which piece went deepest, {name}, though a Scorpio may wait until the end to answer.',
    ],
    sagittarius: [
      'If joining in is invited, {name} can supply some unembarrassed Sagittarius volume.',
      'Guess where in the world each tune began, {name}, with Sagittarius confidence.',
    ],
    capricorn: [
      'One foot tapped by {name} would be high praise, the Capricorn version of a standing ovation.',
      '{name}, judge who has practised hardest, because a Capricorn can hear the years.',
    ],
    aquarius: [
      'As the Aquarius, {name} has the honour of inventing a genre for what you’re hearing.',
      'Nominate the oddest sound of the set, {name}, which an Aquarius has probably enjoyed most.',
    ],
    pisces: [
      'What colour the music is can be left to {name}, a fair question for a Pisces.',
      'If {name} listens with closed eyes, that is a Pisces paying full attention.',
    ],
  },
  games: {
    aries: [
      '{name} is the Aries at the table, and owes everyone at least one reckless move.',
      'Take the first turn, {name}, which saves an Aries the pain of waiting.',
    ],
    taurus: [
      'Anything that needs guarding can go to {name}, since a Taurus parts with nothing cheaply.',
      'Take your time to think, {name}, because a Taurus moves once and means it.',
    ],
    gemini: [
      'Table talk is licensed to {name}, though advice from a Gemini opponent deserves a second look.',
      'You explain the rules, {name}, since a Gemini can make even those entertaining.',
    ],
    cancer: [
      'Consoling the defeated falls to {name}, as Cancer can do it even while winning.',
      '{name}, say which game your family played, as a Cancer still follows those rules.',
    ],
    leo: [
      'Any big reveal should be performed by {name}, with a pause of Leo proportions.',
      'A win earns you one speech, {name}, provided that Leo applauds the next winner just as loudly.',
    ],
    virgo: [
      'The scoring goes to {name}, because a Virgo would only be checking it anyway.',
      'When a rule is in doubt, {name}, speak up, since a Virgo has read the small print.',
    ],
    libra: [
      'If the game needs a peace treaty, {name} has the Libra charm to negotiate one.',
      'Decide the turn order, {name}, because nobody argues with Libra fairness.',
    ],
    scorpio: [
      'Any sign that {name} is bluffing may be a false one, planted with Scorpio care.',
      'Reveal your real plan afterwards, {name}, as a Scorpio never says during the game.',
    ],
    sagittarius: [
      'Whatever depends on pure luck goes to {name}, as Sagittarius is on good terms with it.',
      'Make one enormous move, {name}, since a Sagittarius prefers a story to a win.',
    ],
    capricorn: [
      'When the game ends, {name} should reveal the long-term plan that every Capricorn denies having.',
      'Be the banker or the timekeeper, {name}, jobs that a Capricorn secretly enjoys.',
    ],
    aquarius: [
      'One move that the inventors never considered is due from {name}, in the best Aquarius tradition.',
      'Change one rule for one round, {name}, as an Aquarius experiment.',
    ],
    pisces: [
      'For one turn {name} may play on Pisces intuition alone, which tends to go annoyingly well.',
      '{name}, give the game a plot, because a Pisces has already imagined the characters.',
    ],
  },
  learning: {
    aries: [
      '{name} has the Aries hand, which is the one to raise when volunteers are wanted.',
      'Try it first, {name}, since an Aries learns fastest from a cheerful mistake.',
    ],
    taurus: [
      'If anything needs showing again slowly, {name} can ask with unshakeable Taurus calm.',
      'Practise one step until it sticks, {name}, and the Taurus method may catch on.',
    ],
    gemini: [
      'Collecting the best stray fact of the lesson is a Gemini errand, and {name} runs it.',
      '{name}, sum up the lesson in one line, an easy job for a Gemini.',
    ],
    cancer: [
      'Encouragement is entrusted to {name}, since Cancer remembers how it felt to be new at school.',
      'Look after whoever gets lost, {name}, because a Cancer never makes anyone feel slow.',
    ],
    leo: [
      'Should anything need presenting to the class, {name} is available, and Leo has been waiting.',
      'You review the first attempts, {name}, as a Leo can find something to applaud in anything.',
    ],
    virgo: [
      'The notes worth copying are likely to belong to {name}, if Virgo deserves its reputation.',
      'If a step goes missing, {name}, supply it, since a Virgo has them all in order.',
    ],
    libra: [
      'The other side of the lesson is for {name} to argue, as Libra can always see it.',
      'Get some company for the hard part, {name}, because a Libra thinks best with a partner.',
    ],
    scorpio: [
      'Being a Scorpio, {name} should find out what the beginners’ version is leaving out.',
      '{name}, say which part deserves a closer look, as a Scorpio has already started digging.',
    ],
    sagittarius: [
      'The enormous question just before the end is a Sagittarius privilege, and {name} holds it.',
      '{name}, say where this skill could lead, even if the Sagittarius answer is a country.',
    ],
    capricorn: [
      'Getting good at this would take a five-year plan, and {name} is the Capricorn to draft it.',
      'Choose one thing to practise afterwards, {name}, since a Capricorn likes homework with a purpose.',
    ],
    aquarius: [
      'As the Aquarius, {name} is entitled to ask once why it’s done that way at all.',
      'Show your own method, {name}, because an Aquarius seldom uses the one provided.',
    ],
    pisces: [
      'When an idea won’t stick, {name} can turn it into a picture, the Pisces way.',
      '{name}, describe how it feels when it goes right, as a Pisces learns by that.',
    ],
  },
  wellness: {
    aries: [
      '{name} faces the great Aries challenge of an activity that can’t be won.',
      'Choose the gentlest option for once, {name}, a daring move for an Aries.',
    ],
    taurus: [
      'The authority on resting is {name}, since Taurus regards it as a serious discipline.',
      '{name}, demonstrate the best way to get comfortable, which a Taurus has studied for years.',
    ],
    gemini: [
      'Afterwards {name} may list every thought that turned up, which for a Gemini could run long.',
      'There is a chat afterwards, {name}, so a Gemini can enjoy the silence until then.',
    ],
    cancer: [
      'For once {name} is excused from looking after everyone, however much Cancer may protest.',
      'Pick the cosiest spot, {name}, since a Cancer relaxes once it feels like a nest.',
    ],
    leo: [
      'A Leo stretches like a cat in the sun, and {name} should feel free to demonstrate.',
      'Nobody is watching, {name}, which for once is good news for a Leo.',
    ],
    virgo: [
      'This gives {name} formal permission to relax incorrectly, as a Virgo may want it in writing.',
      'Report afterwards on what helped most, {name}, because a Virgo notices exactly what changed.',
    ],
    libra: [
      'Anything involving balance is Libra’s home ground, though {name} is still allowed to wobble.',
      'Choose a spot without consulting anyone, {name}, a small holiday for a Libra.',
    ],
    scorpio: [
      'The deep end of the calm is reserved for {name}, where a Scorpio can stay undisturbed.',
      'Take a few silent minutes at the end, {name}, as a Scorpio comes back slowly.',
    ],
    sagittarius: [
      'Staying still is a new adventure for a Sagittarius, and {name} can tell the tale afterwards.',
      'If you get the giggles, {name}, count it as a Sagittarius breathing exercise.',
    ],
    capricorn: [
      'If it helps, {name} may count this rest as an achievement for Capricorn purposes.',
      'The emails can wait, {name}, in case a Capricorn needs the time off made official.',
    ],
    aquarius: [
      'The session counts as research for {name}, with the Aquarius findings due at the end.',
      '{name}, explain afterwards why any of it works, as Aquarius is sure to have a theory.',
    ],
    pisces: [
      'Someone may need to call {name} back to the room, as Pisces floats off easily.',
      'Find one word for the calm, {name}, because a Pisces knows several kinds.',
    ],
  },
  volunteering: {
    aries: [
      '{name} can start the job everyone is standing around, which is Aries at its best.',
      'When the organiser asks for a volunteer, {name} may have an Aries hand up already.',
    ],
    taurus: [
      'The long, steady task suits {name}, since a Taurus is still going after the novelty has gone home.',
      'Set the working speed, {name}, because a Taurus picks one that lasts.',
    ],
    gemini: [
      'Messages between helpers should travel by {name}, as a Gemini gets to know everyone anyway.',
      'You ask the questions, {name}, since a Gemini returns with the answers and three new friends.',
    ],
    cancer: [
      'The helper who needs a sit-down is safe near {name}, as Cancer notices such things.',
      'Welcome anyone who arrives late, {name}, as a Cancer hates to see people left out.',
    ],
    leo: [
      'When the team flags, {name} steps in, because Leo praise can get another hour out of anybody.',
      'Thank the organiser on behalf of you both, {name}, which a Leo does beautifully.',
    ],
    virgo: [
      'If something needs sorting or labelling, it would be unkind to keep {name}, a Virgo, from it.',
      '{name}, pass on the quickest way to do the task, as a Virgo finds it within minutes.',
    ],
    libra: [
      'Any asking of favours goes to {name}, since people enjoy saying yes to a Libra.',
      'Share out the jobs, {name}, since a Libra sees that nobody gets all the dull ones.',
    ],
    scorpio: [
      'The corner nobody wants to tackle may appeal to {name}, as Scorpio loves a transformation.',
      '{name}, say what the cause needs most, because a Scorpio looks for the root of a problem.',
    ],
    sagittarius: [
      'Halfway through the work, {name} can remind everyone why it matters, with Sagittarius conviction.',
      'Take the job with the most walking, {name}, as a Sagittarius dislikes staying in one place.',
    ],
    capricorn: [
      'Other helpers may well assume that {name} is in charge, a common Capricorn hazard.',
      'Count up what got done, {name}, since a Capricorn likes a visible result.',
    ],
    aquarius: [
      'Good causes are Aquarius territory, so {name} has the floor on how to fix the whole problem.',
      'Suggest one improvement at the end, {name}, and keep the other Aquarius ideas for later.',
    ],
    pisces: [
      'If anyone there needs listening to, {name} has the Pisces ear for it.',
      '{name}, describe who this work helps, because a Pisces can picture the very person.',
    ],
  },
  date: {
    aries: [
      '{name} may ask the bold question of the date, since an Aries would burst otherwise.',
      'Make the first small decision of the date, {name}, since an Aries relaxes by acting.',
    ],
    taurus: [
      'The nicest thing in sight is for {name} to find, as Taurus knows how to savour a date.',
      'Take the date at your own speed, {name}, as a Taurus warms up slowly.',
    ],
    gemini: [
      'The more subjects {name} opens the better, because from a Gemini that is a compliment.',
      'Start a playful argument about nothing, {name}, which is how a Gemini likes to flirt.',
    ],
    cancer: [
      'Should {name} keep asking whether everyone is warm enough, that is a Cancer form of flattery.',
      '{name}, describe a treasured object, because a Cancer tells the real stories through things.',
    ],
    leo: [
      'The first compliment of the date goes to {name}, and a Leo repays with interest.',
      'Share one proud moment, {name}, and then listen the way a Leo likes to be listened to.',
    ],
    virgo: [
      'Some tiny inconvenience may be quietly fixed by {name}, which is how a Virgo writes poetry.',
      'Take credit for one small, thoughtful thing, {name}, since a Virgo usually lets those go unnoticed.',
    ],
    libra: [
      'One entirely selfish preference is required of {name}, since Libra may be too charming to volunteer it.',
      'Keep every choice to two options, {name}, and a Libra can enjoy the date in peace.',
    ],
    scorpio: [
      'Being a Scorpio, {name} may ask one searching question, on the understanding that passing is allowed.',
      'Give one honest answer where a polite one would do, {name}, as a Scorpio values those most.',
    ],
    sagittarius: [
      'With a free plane ticket this date could be anywhere, and {name}, the Sagittarius, says where.',
      '{name}, tell of a trip that went wrong, since a Sagittarius is most charming in a disaster.',
    ],
    capricorn: [
      'A real laugh from {name} is a fine review, as a Capricorn laugh is properly earned.',
      'Talk about anything except work, {name}, and introduce the Capricorn that colleagues never see.',
    ],
    aquarius: [
      'As the Aquarius, {name} may abolish one tiresome dating convention for as long as this lasts.',
      'Bring up your most unusual interest, {name}, because that is where an Aquarius comes alive.',
    ],
    pisces: [
      'The soundtrack for this date is up to {name}, as a Pisces is probably hearing one already.',
      '{name}, share a favourite daydream, with all the Pisces detail left in.',
    ],
  },
  other: {
    aries: [
      '{name} goes first at whatever this turns out to involve, as an Aries usually does.',
      'If nobody knows how to begin, {name}, go ahead, since an Aries never needs to know.',
    ],
    taurus: [
      'However odd the plan gets, {name} can find the comfortable way to do it, like any Taurus.',
      'Say when it is time for a break, {name}, a Taurus skill at any event.',
    ],
    gemini: [
      'Explaining this plan to curious strangers is a job for {name} and that Gemini fluency.',
      'Go and find out what happens next, {name}, as a Gemini enjoys asking.',
    ],
    cancer: [
      'In ten minutes {name} can make an unfamiliar setting feel like home, an old Cancer trick.',
      'Choose a small thing to remember this by, {name}, because a Cancer likes a keepsake.',
    ],
    leo: [
      'An unusual plan needs a master of ceremonies, and {name} has the Leo qualifications.',
      '{name}, give this outing a title, preferably one of Leo size.',
    ],
    virgo: [
      'If this plan comes with instructions, {name} is the Virgo who might really read them.',
      'If something is missing, {name}, check your bag, since a Virgo may well have packed a spare.',
    ],
    libra: [
      'Where nobody knows the etiquette, {name} leads, since a Libra has a feel for it.',
      'Any introductions are yours, {name}, because a Libra makes them painless.',
    ],
    scorpio: [
      'What goes on behind the scenes is for {name} to uncover, a Scorpio’s favourite part of anything.',
      '{name}, reveal at the end what everyone else missed, as a Scorpio has been watching.',
    ],
    sagittarius: [
      'A plan that defies description is a Sagittarius holiday, so {name} sets the tone.',
      'If the plan changes, {name}, announce the bright side, which a Sagittarius finds first.',
    ],
    capricorn: [
      'Should things turn shapeless, {name} can produce a Capricorn agenda at short notice.',
      'Keep track of the time, {name}, so that your inner Capricorn can relax about it.',
    ],
    aquarius: [
      'Anything filed under “other” belongs to Aquarius, which makes {name} the local guide.',
      '{name}, suggest how to make this plan even more unusual, an Aquarius speciality.',
    ],
    pisces: [
      'When the plan goes off script, {name} takes over, since Pisces never had the script.',
      '{name}, describe the atmosphere, since a Pisces picks it up before anyone.',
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

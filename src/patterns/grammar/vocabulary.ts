import { perWord, wordSet } from "@/lib/reading";

export const STREETS = wordSet(
  "street st avenue ave road rd boulevard blvd drive dr lane ln way parkway pkwy",
);

export const PLACES = wordSet(`
  rink rinks arena park field fields gym gymnasium court courts centre center pitch diamond stadium complex ground
  grounds oval hall school ymca dome sportsplex iceplex icehouse fieldhouse pavilion sheet pad turf pool lanes
  coliseum forum gardens academy college rec`);

/** What a player plays that is not an opponent. */
export const PASTIMES = wordSet(`
  hockey soccer football footy softball baseball basketball volleyball pickleball tennis padel squash badminton rugby
  cricket netball lacrosse ultimate frisbee kickball dodgeball futsal curling bowling golf darts handball hoops ball
  pickup shinny doubles singles coed league goalie goal keeper defense defence forward wing shortstop game games match
  matches season schedule session playoffs`);

/** Words that only hold a sentence together. */
export const GLUE = wordSet(`
  a an the on at in of for is are be it its we were well will our i im my us have has got play plays playing game
  games match matches all both each with but that again always too also only just`);
export const isGlue = perWord((word) => GLUE.has(word));

/** Any other word right before a count, a start, an end or a skip may change it: "up to 8 weeks", "away until May". */
export const BEFORE_A_RUN = wordSet(`
  run runs running go goes going continues continuing repeat repeats repeating recurring add create book booked set
  schedule scheduled played held there theres thats theyre weve ive this which they you so and um uh ok okay please
  new officially slot timeslot spot time ice home`);

/** In lower case these start a remark, so a name ends before them. */
export const REMARKS = wordSet(`
  i im ive ill id we were weve well you youre they theyre he she it its this that thats these those there theres here
  my our your their them me us is are was will would should could can cant has have had do does be been so but because
  cause since when where which who while as if please pls plz thanks thx thank ty cheers lol lmao haha btw fyi ok okay
  yeah yay woo um uh like bring wear see let lets go come hope good remember need get make check text call dont again
  always too also plus then only just all both each everyone everybody anyone guys folks lads yall home away sharp now
  still already really right course play plays playing season game games match matches from starting starts start runs running going
  lasting beginning begins ending ends by and or at on in for with to total repeat repeating repeats rotating
  alternating first next not no after before around about same what how least once some different various whoever someone`);

/** After a name that looks whole, these still belong to it. */
export const NAME_ENDINGS = wordSet(`
  united city town fc afc sc hc cc rfc club team pub bar grill crew squad gang army athletic a b c ii iii iv xi jr sr
  red blue green gold black white orange yellow purple grey gray silver north south east west`);

/** A number after one of these is a label, as in Division 3. */
export const NUMBERED = wordSet("div division tier level u season session group over #");

export const HOLIDAYS = wordSet(`
  holiday holidays vacation break christmas xmas easter thanksgiving halloween valentines superbowl passover ramadan
  presidents memorial labor labour mlk patricks term`);

export const SPECIAL_GAMES = wordSet(`
  playoff playoffs finals semis semifinal semifinals championship tournament scrimmage makeup`);

/** Wherever they are left unread, these could change the schedule. */
export const ALARMING = wordSet(`
  week weeks wk wks weekend weekends weekday weeknight weeknights month months fortnight biweekly bimonthly
  every alternate alternating alternates rotate rotates rotating twice thrice until till til thru
  except excepting excluding exception skip skips skipping skipped bye byes unless hiatus pause resume resumes
  ${[...HOLIDAYS, ...SPECIAL_GAMES].join(" ")} practice practices training
  cancel cancels cancelled canceled postponed postpone rescheduled reschedule moved moves moving move switch switches
  switching switched shifts shifted delayed pushed change changes changed changing instead rainout rainouts
  maybe perhaps probably possibly might tentative tentatively unconfirmed unsure sometimes usually mostly typically
  normally generally occasionally varies vary varying depending depends either ish tbd tba tbc earlier yesterday
  january february march april june july august september october november december
  jan feb apr jun jul aug sep sept oct nov dec
  est edt cst cdt mst mdt pst pdt utc gmt bst cet cest aest aedt`);

/** These turn around a clause that holds part of the schedule. */
export const NEGATIONS = wordSet(
  "no not never dont doesnt wont cant cannot isnt arent didnt without neither nor off if when once whenever assuming provided pending was used",
);

/** These bend the phrase that they stand beside. */
export const MODIFIERS = wordSet(`
  or next last first second third fourth final other odd even some most few several couple many certain select half
  about around approx approximately roughly circa ~ least before after from through past between early late later mid
  ago minus extra more apart aside middle end starting beginning ending sorry actually oops mean wait think guess
  et ct mt pt eastern central mountain pacific am pm hour hours minutes days year years`);

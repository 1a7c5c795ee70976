/** Words for one relation, so that a number saved as "Mum" is found by "mummy" or "iya". */
export const RELATION_SYNONYMS = [
  'mum mom mummy mommy mother mama momsy mumsy momsi umma mahaifiyata mamata nne iya',
  'dad daddy father papa popsy popsi baba mahaifina babana nna',
  'wife wifey matata nwunye iyawo',
  'husband hubby mijina',
  'brother bro bros broda',
  'sister sis sista',
  'aunt aunty auntie anti',
].map((words) => words.split(' '));

/** Titles that a bank's account name omits. */
export const TITLES =
  'mr mrs miss ms dr chief pastor prof engr alhaji alhaja hajiya hajia malam mallam mazi oriaku ogbeni'.split(
    ' ',
  );

alter type person_kind add value 'association';

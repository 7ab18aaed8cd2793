// Renders the `PrintedDocument` objects of printed-document.ts. Their strings are never read as markup.
#let documents = json(bytes(sys.inputs.documents))

#let primary = rgb("#17604A")
#let muted = rgb("#59625D")
#let rule = 0.5pt + muted

#set page(paper: "a4", margin: (x: 22mm, top: 20mm, bottom: 24mm))
#set text(
  font: ("Inter", "Noto Sans Arabic", "Noto Sans Ethiopic", "Noto Sans Thai"),
  // The host's fonts would make the output differ between servers.
  fallback: false,
  size: 11pt,
  fill: rgb("#1A211E"),
)
#set par(leading: 0.7em, spacing: 1.3em)
#show heading.where(level: 1): set text(size: 20pt, fill: primary)
#show heading.where(level: 2): set text(size: 13pt)
#show heading: set block(above: 20pt, below: 12pt)

#let render-paragraph(item) = block(width: 100%, {
  set text(dir: if item.at("isRightToLeft", default: false) { rtl } else { ltr })
  item.text
})

#let render-fields(fields) = grid(
  columns: (1fr, auto),
  align: (left, right),
  column-gutter: 16pt,
  row-gutter: 9pt,
  ..fields.map(field => (field.label, field.value)).flatten(),
)

// A column can be narrower than a word or an e-mail address.
#let render-cell(value) = table.cell(
  breakable: false,
  text(hyphenate: true, value.replace("@", "@" + sym.zws)),
)

#let render-table(item) = table(
  columns: item.columns.map(column => column.width * 1fr),
  align: item.columns.map(column => if column.at("isNumeric", default: false) { right } else { left }),
  stroke: (_, _) => (bottom: rule),
  inset: (x, _) => (left: if x == 0 { 0pt } else { 8pt }, right: 0pt, y: 6pt),
  table.header(..item.columns.map(column => strong(column.header))),
  ..item.rows.flatten().map(render-cell),
)

#let render-qr-code(item) = block(breakable: false, grid(
  columns: (1fr, 42mm),
  align: horizon,
  column-gutter: 16pt,
  stack(spacing: 12pt, item.label, text(size: 24pt, strong(item.value)), item.hint),
  image(bytes(item.svg), format: "svg", width: 100%),
))

#let render-blank-lines(item) = for label in item.labels {
  block(width: 100%, height: 15mm, stroke: (bottom: rule), breakable: false, strong(label))
}

#let block-renderers = (
  paragraph: render-paragraph,
  subheading: item => heading(level: 2, item.text),
  steps: item => enum(spacing: 9pt, ..item.steps),
  fields: item => block(stroke: (top: rule), inset: (top: 12pt), {
    set text(weight: "bold") if item.at("isBold", default: false)
    render-fields(item.fields)
  }),
  blankLines: render-blank-lines,
  table: render-table,
  qrCode: render-qr-code,
)

#let render-party(party) = (strong(party.name), ..party.lines).join(linebreak())

// The recipient starts 118 mm from the left edge and 42 mm from the top, in the H2 window of a C5 envelope.
#let render-letterhead(printed) = grid(
  columns: (90mm, 1fr),
  column-gutter: 6mm,
  block(height: 54mm, render-party(printed.sender)),
  pad(top: 22mm, render-party(printed.recipient)),
)

#let render-action(action) = block(
  width: 100%,
  stroke: 1pt + primary,
  radius: 4pt,
  inset: 14pt,
  above: 18pt,
  below: 18pt,
  breakable: false,
  {
    block(text(size: 13em / 11, strong(action.text)))
    if "fields" in action { strong(render-fields(action.fields)) }
  },
)

#let apply-poster-style(body) = {
  set text(size: 20pt)
  show heading.where(level: 1): set text(size: 40pt, hyphenate: true)
  show heading.where(level: 1): set par(leading: 0.45em)
  show heading.where(level: 1): set block(above: 56pt, below: 28pt)
  body
}

// Each document counts its own pages. One of a single page has no footer.
#let render-footer(printed, end-label) = context {
  let page-count = counter(page).at(end-label).first()
  if page-count > 1 {
    set text(fill: muted)
    [#printed.sender.name #h(1fr) #counter(page).display() (#page-count)]
  }
}

#for (index, printed) in documents.enumerate() {
  let end-label = label("end-" + str(index))
  set text(lang: printed.language)
  page(footer: render-footer(printed, end-label), {
    counter(page).update(1)
    show: body => if printed.at("isPoster", default: false) { apply-poster-style(body) } else { body }
    if "recipient" in printed { render-letterhead(printed) } else { render-party(printed.sender) }
    heading(printed.heading)
    if "subtitle" in printed { block(printed.subtitle) }
    if "action" in printed { render-action(printed.action) }
    for item in printed.blocks { block-renderers.at(item.type)(item) }
    if "contact" in printed {
      block(width: 100%, stroke: (top: rule), inset: (top: 12pt), above: 20pt, printed.contact)
    }
    [#metadata(none)#end-label]
  })
}

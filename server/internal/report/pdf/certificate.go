package pdf

import (
	"context"
	"fmt"
	"io"
	"time"

	"snaglens/server/api"
	"snaglens/server/internal/model"
	"snaglens/server/internal/report/snaglist"
)

const (
	certificateName = "Sign-off certificate"
	// Disclaimer is printed on every certificate.
	Disclaimer = "This certificate records an inspection. It is not a contractual completion certificate."
)

// Certificate is everything that a certificate shows. An empty string is a value that is not shown.
type Certificate struct {
	SignOff          model.SignOff
	OrganisationName string
	// Logo is nil if the organisation has none.
	Logo          snaglist.ImageSource
	ProjectName   string
	SiteReference string
	// WitnessName is the member who took a sign-off in person.
	WitnessName string
	// Snags are in display order. They are absent unless IsSnapshotReadable.
	Snags              []api.SignOffSnag
	IsSnapshotReadable bool
	SnapshotSHA256     string
	IssuedAt           time.Time
}

// FormatOutcome returns "Accepted" or "Accepted with N outstanding".
func FormatOutcome(signOff model.SignOff) string {
	if signOff.OutstandingCount == 0 {
		return "Accepted"
	}
	return fmt.Sprintf("Accepted with %d outstanding", signOff.OutstandingCount)
}

// WriteCertificate writes certificate as a PDF. The outstanding snags precede the declaration,
// which refers to them as listed above.
func WriteCertificate(ctx context.Context, output io.Writer, certificate Certificate) error {
	signOff := certificate.SignOff
	scopeName := joinDetails(certificate.ProjectName, signOff.ScopeName)
	c := newCanvas(joinDetails(scopeName, certificateName), certificate.OrganisationName, certificate.IssuedAt)
	if err := c.placeLetterhead(ctx, certificate.OrganisationName, certificate.Logo); err != nil {
		return err
	}
	c.place(
		buildGap(28), c.buildTitle(certificateName, signOff.ScopeName, certificate.ProjectName),
		buildGap(16), c.buildOutcome(signOff),
		buildGap(10), c.buildFields(
			field{"Site reference", certificate.SiteReference},
			field{"Signed", signOff.CreatedAt.UTC().Format(dateTimeLayout)},
			field{"Received", signOff.ReceivedAt.UTC().Format(dateTimeLayout)},
			field{"Method", describeMethod(certificate)},
		),
	)
	c.addGap(22)
	if !certificate.IsSnapshotReadable {
		notice := "The snag list sent with this signature could not be read, so only its totals are recorded."
		c.place(c.buildText(notice, styleStrong, contentWidth), buildGap(22))
	}
	c.placeSignedSnags("Outstanding snags", certificate.Snags, false)
	c.place(stackBlocks(c.buildDeclaration(signOff), buildGap(14), c.buildRecord(certificate)))
	c.addGap(22)
	c.placeSignedSnags("Resolved snags", certificate.Snags, true)
	return c.writeTo(output, scopeName, certificate.OrganisationName, joinDetails(certificateName, signOff.CreatedAt.UTC().Format(longDateLayout)))
}

func describeMethod(certificate Certificate) string {
	if certificate.SignOff.Method == api.SignOffMethodLink {
		return "Online, through a share link"
	}
	return "In person, with " + certificate.WitnessName
}

func (c *canvas) buildOutcome(signOff model.SignOff) block {
	const height, padding = 46.0, 16.0
	bannerTone := toneSuccess
	if signOff.OutstandingCount > 0 {
		bannerTone = toneWarning
	}
	return block{height, func(x, y float64) {
		c.fillRoundedFrame(frame{x, y, contentWidth, height}, cardRadius, bannerTone.surface)
		c.drawText(x+padding, y+(height-styleSection.lineHeight)/2, FormatOutcome(signOff), styleSection.withColour(bannerTone.text))
		totals := fmt.Sprintf("%d resolved · %d outstanding", signOff.ResolvedCount, signOff.OutstandingCount)
		c.drawRightAlignedText(x+contentWidth-padding, y+(height-styleBody.lineHeight)/2, totals, styleBody.withColour(bannerTone.text))
	}}
}

func (c *canvas) placeSignedSnags(title string, snags []api.SignOffSnag, isResolved bool) {
	columns := []column{
		{heading: "Ref.", width: 44}, {heading: "Snag", width: 155}, {heading: "Location", width: 98},
		{heading: "Trade", width: 76}, {heading: "Status", width: 76}, {heading: "Due", width: 70},
	}
	var rows []block
	for _, snag := range snags {
		if (snag.State == api.SnagStateResolved) != isResolved {
			continue
		}
		dueDate := ""
		if snag.DueDate != nil {
			dueDate = snag.DueDate.Format(shortDateLayout)
		}
		rows = append(rows, c.buildRow(columns, styleBody,
			readOptional(snag.SnagReference), snaglist.FormatTitle(readOptional(snag.Title)),
			joinDetails(snag.GalleryName, readOptional(snag.Room)), readOptional(snag.Trade), model.FormatSnagState(snag.State), dueDate))
	}
	c.placeTable(title, columns, rows)
}

func (c *canvas) buildDeclaration(signOff model.SignOff) block {
	// The pad on which signatures are drawn is twice as wide as it is high.
	const padHeight = columnWidth / 2
	signature := block{padHeight, func(x, y float64) {
		pad := frame{x, y, columnWidth, padHeight}
		c.fillRoundedFrame(pad, cardRadius, colourSurface)
		c.setPen(colourText, 1.5)
		for _, stroke := range signOff.Signature {
			c.drawPolyline(pad, stroke)
		}
	}}
	signer := stackBlocks(
		c.buildText("Signed by", styleCaption, columnWidth),
		c.buildText(signOff.SignerName, styleHeading, columnWidth),
		c.buildText(readOptional(signOff.SignerCompany), styleBody, columnWidth),
	)
	return stackBlocks(
		c.buildText("Declaration", styleHeading, contentWidth), buildGap(4),
		c.buildText(signOff.Declaration, styleLead, contentWidth), buildGap(10),
		joinColumns(signature, stackBlocks(buildGap(max(0, padHeight-signer.height)/2), signer)),
	)
}

func (c *canvas) buildRecord(certificate Certificate) block {
	return stackBlocks(
		c.buildText(Disclaimer, styleBody, contentWidth), buildGap(3),
		c.buildText("Sign-off ID: "+certificate.SignOff.ID.String(), styleCaption, contentWidth),
		c.buildText("SHA-256 of the signed list: "+certificate.SnapshotSHA256, styleCaption, contentWidth),
	)
}

func readOptional(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}

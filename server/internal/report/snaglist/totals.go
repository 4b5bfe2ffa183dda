package snaglist

import (
	"slices"

	"snaglens/server/api"
	"snaglens/server/internal/model"
)

// Totals counts snags as the app does: OpenCount includes those that are ready to check or overdue.
type Totals struct {
	// Name is the trade or gallery that is counted.
	Name              string
	SnagCount         int
	OpenCount         int
	ReadyToCheckCount int
	OverdueCount      int
	ResolvedCount     int
}

// Summary holds a list's totals. ByGallery has the order of List.Galleries.
type Summary struct {
	Overall   Totals
	ByTrade   []Totals
	ByGallery []Totals
}

// Summarise counts the snags. Trades match by model.FoldTrade, and snags with none come last.
func (l *List) Summarise() Summary {
	summary := Summary{ByGallery: make([]Totals, len(l.Galleries))}
	totalsByTradeKey := map[string]*Totals{"": {Name: "No trade"}}
	for index, gallery := range l.Galleries {
		summary.ByGallery[index].Name = l.FormatGalleryName(gallery)
		for _, photo := range gallery.Photos {
			for _, snag := range photo.Snags {
				tradeKey := *model.FoldTrade(&snag.Trade)
				if totalsByTradeKey[tradeKey] == nil {
					totalsByTradeKey[tradeKey] = &Totals{Name: snag.Trade}
				}
				for _, totals := range []*Totals{&summary.Overall, &summary.ByGallery[index], totalsByTradeKey[tradeKey]} {
					totals.addSnag(snag.State, l.IsOverdue(snag))
				}
			}
		}
	}
	summary.ByTrade = sortTrades(totalsByTradeKey)
	return summary
}

func (t *Totals) addSnag(state api.SnagState, isOverdue bool) {
	t.SnagCount++
	if state == api.SnagStateResolved {
		t.ResolvedCount++
		return
	}
	t.OpenCount++
	if state == api.SnagStateReadyToCheck {
		t.ReadyToCheckCount++
	}
	if isOverdue {
		t.OverdueCount++
	}
}

func sortTrades(totalsByTradeKey map[string]*Totals) []Totals {
	var trades []Totals
	for tradeKey, totals := range totalsByTradeKey {
		if tradeKey != "" {
			trades = append(trades, *totals)
		}
	}
	collator := model.NewNameCollator()
	slices.SortFunc(trades, func(left, right Totals) int { return collator.CompareString(left.Name, right.Name) })
	if withoutTrade := totalsByTradeKey[""]; withoutTrade.SnagCount > 0 {
		trades = append(trades, *withoutTrade)
	}
	return trades
}

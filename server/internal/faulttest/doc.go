// Package faulttest checks that a crash or an outage loses no acknowledged change, and that no input
// exhausts the server's memory. It has only tests.
package faulttest
